import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { firstName } from '@overto/domain/text/names';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { sheetShown, type OpenSheet, type OwnText } from '../store/sheet';
import { useAppState } from '../store/store';

/** The sheet with a text about these tasks, for the user to send. */
export function ownTextTo({ id, name }: AssigneeRef, taskIds: string[]): OwnText {
  return { kind: 'text', personId: id, name: firstName(name), taskIds };
}

/** Shows one of the sheets that act on a task, or closes it with null. */
export function useShowSheet(): (sheet: OpenSheet) => void {
  const dispatch = useDispatch();
  return useCallback(sheet => void dispatch(sheetShown(sheet)), [dispatch]);
}

export function useShownSheet(): OpenSheet {
  return useAppState(state => state.sheet.open);
}
