import type { Reply } from '@overto/domain/ask/ask';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Unsubscribe } from '../device/ports';
import { usePorts } from './usePorts';
import { useView } from './useView';

const MOST_TITLES = 5;

/** Speaks a reply, and the first titles that it cites. It falls silent when the screen is left. */
export function useReadAloud(): { read(reply: Reply): void; hush(): void } {
  const { speaker, locale } = usePorts();
  const navigation = useNavigation();
  const tasks = useView(view => view.tasks);
  const stop = useRef<Unsubscribe>(null);
  const hush = useCallback(() => {
    stop.current?.();
    stop.current = null;
  }, []);
  useFocusEffect(useCallback(() => hush, [hush]));

  function read({ text, cites, language }: Reply): void {
    if (!navigation.isFocused()) return;
    const titles = cites.slice(0, MOST_TITLES).flatMap(id => tasks.get(id)?.title ?? []);
    const untold = titles.filter(title => !text.includes(title)).map(title => `${title}.`);
    stop.current = speaker.speak([text, ...untold].join(' '), `${language}-${locale().region}`);
  }
  return { read, hush };
}
