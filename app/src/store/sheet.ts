import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from './session';

export type TaskSheetKind =
  | 'menu'
  | 'note'
  | 'due'
  | 'reassign'
  | 'askTime'
  | 'handBack'
  | 'snooze'
  | 'resend'
  | 'cancel'
  | 'delete'
  | 'stop';

/** A message for one contact that the user sends from their own Messages app. */
export interface OwnText {
  kind: 'text';
  personId: string;
  name: string;
  taskIds: string[];
}

export type OpenSheet = { kind: TaskSheetKind; taskId: string } | OwnText | null;

/** The sheet over the screen. It outlives the row that opened it, which a list may recycle. */
export const sheet = createSlice({
  name: 'sheet',
  initialState: { open: null as OpenSheet },
  reducers: {
    sheetShown(state, { payload }: PayloadAction<OpenSheet>) {
      state.open = payload;
    },
  },
  extraReducers: builder => builder.addCase(accountChanged, () => ({ open: null })),
});

export const { sheetShown } = sheet.actions;
