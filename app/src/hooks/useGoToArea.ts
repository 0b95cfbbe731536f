import { CommonActions, useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useCallback } from 'react';
import type { Area } from '../routes';

/** Tabs are built on the stack: an area lies directly on Mine, so Back always leads home. */
export function useGoToArea(): (area: Area) => void {
  const navigation = useNavigation();
  return useCallback(
    area =>
      navigation.dispatch(state => {
        const routes = uniq(['Mine', area]).map(
          name => state.routes.find(route => route.name === name) ?? { name },
        );
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      }),
    [navigation],
  );
}
