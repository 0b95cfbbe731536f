import { useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { PaneContext } from './useOpenTask';

/** Names the browser's tab. Of two panes, the list does. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  const isBeside = use(PaneContext) === 'detail';
  useEffect(() => {
    if (!isBeside) navigation.setOptions({ title });
  }, [navigation, title, isBeside]);
}
