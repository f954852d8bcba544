import type { CartLine, OrderItem } from '@homebaker/domain/contract';
import { showAlert } from '../services/alerts';
import { useFindReorderMutation } from '../stores/discoveryApi';
import { useAction } from './useAction';
import { useAddToCart } from './useAddToCart';
import { useAppNavigation } from './useAppNavigation';
import { useDestination } from './useDestination';

interface Options {
  otherBakerThan?: string;
}

function lineFor(listingId: string, item: OrderItem): CartLine {
  const { weightGrams, quantity, flavours, shape, tiers, eggless, message } = item;
  return { listingId, weightGrams, quantity, flavour: flavours[0] ?? null, shape, tiers, eggless, message };
}

/** Fills the cart with an earlier order's items at today's prices. It shows its own failures. */
export function useReorder(): (items: OrderItem[], options?: Options) => Promise<void> {
  const navigation = useAppNavigation();
  const destination = useDestination();
  const addToCart = useAddToCart();
  const [findReorder] = useFindReorderMutation();

  return useAction(async (items: OrderItem[], { otherBakerThan }: Options = {}) => {
    const wanted = items.flatMap(item =>
      item.productId && item.listingId ? { ...item, productId: item.productId } : [],
    );
    if (wanted.length === 0) {
      return navigation.navigate('Studio');
    }
    if (!destination) {
      showAlert({ tone: 'neutral', title: 'Choose where it is going, then order again.' });
      return navigation.navigate('Buyer', { screen: 'Home' }, { pop: true });
    }
    const { kitchen, listings } = await findReorder({
      body: {
        lat: destination.lat,
        lng: destination.lng,
        otherBakerThan,
        items: wanted.map(({ productId, listingId, weightGrams }) => ({ productId, listingId, weightGrams })),
      },
    }).unwrap();
    const missing = wanted.filter((_item, at) => !listings[at]).map(item => item.name);
    if (missing.length > 0) {
      showAlert({
        tone: 'neutral',
        title: `${kitchen.name} does not bake ${missing.join(' or ')} right now.`,
      });
    }
    addToCart({
      kitchen,
      lines: wanted.flatMap((item, at) => (listings[at] ? lineFor(listings[at].listingId, item) : [])),
      listings: Object.fromEntries(listings.flatMap(item => (item ? [[item.listingId, item]] : []))),
      preselect: null,
    });
  }).run;
}
