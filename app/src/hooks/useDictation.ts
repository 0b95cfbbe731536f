import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Unsubscribe } from '../device/ports';
import { usePorts } from './usePorts';
import { useWords } from './useWords';

interface Dictation {
  /** The words so far. Null while it isn't listening. */
  heard: string | null;
  start(): void;
  /** Ends it early. What was heard still counts. */
  finish(): void;
}

interface Handlers {
  onSaid(text: string): void;
  onFail(): void;
}

/** Listens for one utterance. Leaving the screen stops it, and drops what was heard. */
export function useDictation(handlers: Handlers): Dictation {
  const { listener } = usePorts();
  const { tag } = useWords();
  const [heard, setHeard] = useState<string | null>(null);
  const session = useRef<{ stop?: Unsubscribe; isDropped?: boolean }>({});
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  useFocusEffect(
    useCallback(
      () => () => {
        session.current.isDropped = true;
        session.current.stop?.();
      },
      [],
    ),
  );

  function start(): void {
    const own: typeof session.current = {};
    let said = '';
    session.current = own;
    setHeard(said);
    own.stop = listener.listen(tag, {
      words(text) {
        said = text.trim();
        setHeard(said);
      },
      end(didFail) {
        own.stop = undefined;
        setHeard(null);
        if (own.isDropped) return;
        if (didFail) latest.current.onFail();
        else if (said) latest.current.onSaid(said);
      },
    });
  }

  return { heard, start, finish: () => session.current.stop?.() };
}
