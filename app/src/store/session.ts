import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  id: string;
  kind: 'user' | 'kid';
}

interface Session {
  /** False until the device has said who was last signed in. */
  isKnown: boolean;
  account: Account | null;
}

export const session = createSlice({
  name: 'session',
  initialState: { isKnown: false, account: null } as Session,
  reducers: {
    accountChanged(state, { payload }: PayloadAction<Account | null>) {
      state.isKnown = true;
      if (payload?.id !== state.account?.id) state.account = payload;
    },
  },
});

export const { accountChanged } = session.actions;
