import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { preferred, type Preferences } from '../store/preferences';
import { useAppState } from '../store/store';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useDispatch();
  const value = useAppState(state => state.preferences[name]);
  return [value, useCallback(next => dispatch(preferred({ [name]: next })), [dispatch, name])];
}
