import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DesignChoices } from '../helpers/designChoices';

/** A design that starts from another cake has its own place, so that it never overwrites the tab's. */
export type DraftPlace = 'tab' | 'copy';

export interface DesignDraft {
  /** A new id gives a new form. */
  id: string;
  /** What it was started from. Opening the studio from the same thing resumes it. */
  origin: string;
  idempotencyKey: string;
  step: number;
  choices: DesignChoices;
}

const initialState: Partial<Record<DraftPlace, DesignDraft>> = {};

export const designDraftSlice = createSlice({
  name: 'designDraft',
  initialState,
  reducers: {
    draftStarted(state, { payload }: PayloadAction<{ place: DraftPlace; draft: DesignDraft }>) {
      state[payload.place] = payload.draft;
    },
    draftChanged(state, { payload }: PayloadAction<Partial<DesignDraft> & { id: string }>) {
      const draft = Object.values(state).find(({ id }) => id === payload.id);
      if (draft) {
        Object.assign(draft, payload);
      }
    },
    draftDiscarded(state, { payload }: PayloadAction<DraftPlace>) {
      delete state[payload];
    },
  },
});

export const { draftStarted, draftChanged, draftDiscarded } = designDraftSlice.actions;
