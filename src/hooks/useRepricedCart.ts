import { formatWeight, takesWeight } from '@homebaker/domain';
import type { BakerPage, CartLine } from '@homebaker/domain/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { asFailure } from '../helpers/failure';
import { cartRepriced } from '../stores/cart';
import { useLazyBakerPageQuery } from '../stores/discoveryApi';
import type { AppState } from '../stores/slices';
import { useAccount } from './useAccount';
import { useDestination } from './useDestination';
import { useAppSelector } from './useStore';

/** Checks the cart against the kitchen's listings as they are now. Offline it stays as it was saved. */
export function useRepricedCart(kitchen: { id: string; name: string }) {
  const store = useStore<AppState>();
  const lines = useAppSelector(state => state.cart.lines);
  const isOwn = useAccount()?.kitchen?.id === kitchen.id;
  const place = useDestination();
  const [readPage, { error }] = useLazyBakerPageQuery();
  const [page, setPage] = useState<BakerPage>();
  const [formerRates, setFormerRates] = useState<Record<string, number>>({});
  const current = page?.shelves.flatMap(shelf => shelf.items);

  const reprice = useCallback(async () => {
    const { data, isSuccess } = await readPage({
      params: { id: kitchen.id },
      query: { lat: place?.lat, lng: place?.lng },
    });
    if (isSuccess) {
      const seen = store.getState().cart.listings;
      const inCart = data.shelves.flatMap(shelf => shelf.items).filter(item => seen[item.listingId]);
      const rates = Object.values(seen).map(item => [item.listingId, item.rateMinor] as const);
      setFormerRates(known => ({ ...Object.fromEntries(rates), ...known }));
      setPage(data);
      store.dispatch(cartRepriced(inCart));
    }
  }, [kitchen.id, place, readPage, store]);
  useFocusEffect(useCallback(() => void reprice(), [reprice]));

  function faultOf({ listingId, weightGrams }: CartLine): string | undefined {
    const listing = current?.find(item => item.listingId === listingId);
    if (current && !listing) {
      return 'No longer sold. Remove it to go on.';
    }
    return listing && weightGrams !== null && !takesWeight(listing, weightGrams)
      ? `This baker now makes it from ${formatWeight(listing.minGrams)} to ${formatWeight(listing.maxGrams)}.`
      : undefined;
  }

  const isGone = asFailure(error).kind === 'not_found';
  const isClosed = isGone || page?.isTakingOrders === false;
  const kitchenFault = isOwn
    ? 'You cannot order from your own kitchen.'
    : isClosed && `${kitchen.name} is not taking orders right now.`;
  return {
    page,
    isUnchecked: Boolean(error) && !isGone,
    reprice,
    formerRates,
    faultOf,
    kitchenFault,
    canCheckOut: !kitchenFault && !lines.some(faultOf),
  };
}
