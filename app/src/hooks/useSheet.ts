import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { sheetShown, type OpenSheet } from '../store/sheet';
import { useAppState } from '../store/store';

/** Shows one of the sheets that act on a task, or closes it with null. */
export function useShowSheet(): (sheet: OpenSheet) => void {
  const dispatch = useDispatch();
  return useCallback(sheet => void dispatch(sheetShown(sheet)), [dispatch]);
}

export function useShownSheet(): OpenSheet {
  return useAppState(state => state.sheet.open);
}
