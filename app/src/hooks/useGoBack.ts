import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** A screen opened by its address may have nothing behind it. It then gives way to the first. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const [first = 'Mine'] = navigation.getState()?.routeNames ?? [];
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(first));
  }, [navigation]);
}
