import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale, Ports } from '../device/ports';

interface Surroundings {
  isOnline: boolean;
  /** The time that screens reckon with. It ticks twice a minute. */
  now: number;
  locale: DeviceLocale;
  posture: Awaited<ReturnType<Ports['posture']>>;
}

const initialState: Surroundings = {
  isOnline: true,
  now: 0,
  locale: { tag: 'en-US', region: 'US', timeZone: 'UTC' },
  posture: 'phone',
};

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
