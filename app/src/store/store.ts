import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { preferences } from './preferences';
import { session } from './session';
import { sheet } from './sheet';
import { surroundings } from './surroundings';

const reducer = combineSlices(session, surroundings, preferences, sheet);

export type AppState = ReturnType<typeof reducer>;

export function createStore(): Store<AppState> {
  return configureStore({ reducer, devTools: false });
}

export const useAppState = useSelector.withTypes<AppState>();
