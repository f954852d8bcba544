import type { Photo } from '@homebaker/domain/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MessageDraft {
  text: string;
  photos: Photo[];
}

const EMPTY: MessageDraft = { text: '', photos: [] };
const initialState: Record<string, MessageDraft> = {};

/** What has been typed but not sent, by order. */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload: { orderId, ...part } }: PayloadAction<Partial<MessageDraft> & { orderId: string }>,
    ) {
      state[orderId] = { ...EMPTY, ...state[orderId], ...part };
    },
    /** Keeps whatever was added while a slow network was still sending. */
    draftSent(state, { payload: sent }: PayloadAction<MessageDraft & { orderId: string }>) {
      const draft = state[sent.orderId] ?? EMPTY;
      const text = draft.text.startsWith(sent.text)
        ? draft.text.slice(sent.text.length).trimStart()
        : draft.text;
      const photos = draft.photos.filter(photo => !sent.photos.some(({ id }) => id === photo.id));
      if (text === '' && photos.length === 0) {
        delete state[sent.orderId];
      } else {
        state[sent.orderId] = { text, photos };
      }
    },
  },
  selectors: { selectMessageDraft: (state, orderId: string): MessageDraft => state[orderId] ?? EMPTY },
});

export const { draftChanged, draftSent } = messageDraftsSlice.actions;
export const { selectMessageDraft } = messageDraftsSlice.selectors;
