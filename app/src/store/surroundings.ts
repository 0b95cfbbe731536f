import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Ports } from '../device/ports';

interface Surroundings {
  isOnline: boolean;
  /** The time that screens reckon with. It ticks twice a minute. */
  now: number;
  region: string;
  posture: Awaited<ReturnType<Ports['posture']>>;
}

const initialState: Surroundings = { isOnline: true, now: 0, region: 'US', posture: 'phone' };

export const surroundings = createSlice({
  name: 'surroundings',
  initialState,
  reducers: {
    observed: (state, { payload }: PayloadAction<Partial<Surroundings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { observed } = surroundings.actions;
