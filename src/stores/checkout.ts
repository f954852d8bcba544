import type { PaymentMethod } from '@homebaker/domain';
import type { BuyerOrder } from '@homebaker/domain/contract';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { FLUSH } from 'redux-persist';

export interface CheckoutNotes {
  allergyNote: string;
  isGift: boolean;
  recipientName: string;
  recipientPhone: string;
  giftNote: string;
  isSurprise: boolean;
  buyerPhone: string;
}

interface CheckoutState {
  /** Saved before an order is sent, so that sending it again after a lost reply or a restart gives the same one. */
  idempotencyKey: string | null;
  /** The key of an earlier try, which asked for something else and may have made an order. */
  replacesKey?: string;
  notes: CheckoutNotes;
  paymentMethod: PaymentMethod;
}

const initialState: CheckoutState = {
  idempotencyKey: null,
  notes: {
    allergyNote: '',
    isGift: false,
    recipientName: '',
    recipientPhone: '',
    giftNote: '',
    isSurprise: false,
    buyerPhone: '',
  },
  paymentMethod: 'card',
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    keyRenewed: {
      prepare: (replacesKey?: string) => ({ payload: { idempotencyKey: nanoid(), replacesKey } }),
      reducer: (state, { payload }: PayloadAction<{ idempotencyKey: string; replacesKey?: string }>) => ({
        ...state,
        ...payload,
      }),
    },
    notesTyped(state, { payload }: PayloadAction<CheckoutNotes>) {
      state.notes = payload;
    },
    /** From an order that fell through, for the one that takes its place. */
    notesRestored({ notes }, { payload }: PayloadAction<BuyerOrder>) {
      const { allergyNote, recipientName, recipientPhone, giftNote, isSurprise } = payload;
      const isGift = Boolean(recipientName || recipientPhone || giftNote || isSurprise);
      Object.assign(notes, {
        allergyNote,
        recipientName,
        recipientPhone: recipientPhone ?? '',
        giftNote,
        isSurprise,
        isGift,
      });
    },
    paymentMethodChosen(state, { payload }: PayloadAction<PaymentMethod>) {
      state.paymentMethod = payload;
    },
    /** Keeps only what she would give again next time. */
    orderMade: ({ notes: { buyerPhone }, paymentMethod }) => ({
      ...initialState,
      notes: { ...initialState.notes, buyerPhone },
      paymentMethod,
    }),
  },
});

export const { keyRenewed, notesTyped, notesRestored, paymentMethodChosen, orderMade } =
  checkoutSlice.actions;

/** Resolves once the store's state is on the device. */
export const savedToDevice = (
  dispatch: (action: { type: string; result: unknown }) => unknown,
): Promise<unknown> => new Promise(result => dispatch({ type: FLUSH, result }));
