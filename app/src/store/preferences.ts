import type { AppLanguage } from '@overto/domain/text/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Accent, Scheme } from '../theme/palettes';

/** Choices that belong to the device rather than the account. */
export interface Preferences {
  appearance: Scheme | 'system';
  accent: Accent;
  grouping: 'due' | 'person';
  /** The language last shown, so that the first frame is already in it. */
  language: AppLanguage | null;
  wasAskedForNotices: boolean;
  /** Made when a kid first tries a pairing code. Wrong tries are counted by it. */
  installId: string | null;
}

const initialState: Preferences = {
  appearance: 'system',
  accent: 'teal',
  grouping: 'due',
  language: null,
  wasAskedForNotices: false,
  installId: null,
};

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferences.actions;
