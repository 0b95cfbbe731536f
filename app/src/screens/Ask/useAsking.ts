import { noop } from 'es-toolkit';
import { useRef } from 'react';
import { useConversation, type Utterance } from '../../hooks/useConversation';
import { useDraft } from '../../hooks/useDraft';
import { useReadAloud } from '../../hooks/useReadAloud';

export interface Asking extends Omit<ReturnType<typeof useConversation>, 'say'> {
  typed: string;
  type(text: string): void;
  /** Sends what was typed or spoken. If that fails, the words return to the field. */
  send(question: string, how: 'typed' | 'spoken'): void;
  /** Sends a suggested question. */
  ask(question: string): void;
  /** Follows a chip or a choice. */
  follow(utterance: Utterance): void;
  hush(): void;
}

const inWords = (question: string): Utterance => ({
  text: question,
  turn: { question, meant: [] },
});

/** The ways into the conversation. It takes one turn at a time, as each leans on the last. */
export function useAsking(): Asking {
  const { say, ...conversation } = useConversation();
  const { read, hush } = useReadAloud();
  const [typed, setTyped] = useDraft('ask', '');
  const isFieldEmpty = useRef(true);
  const isBusy = conversation.pending !== null;

  function type(text: string): void {
    hush();
    isFieldEmpty.current = text === '';
    setTyped(text);
  }

  function follow(utterance: Utterance): void {
    hush();
    if (!isBusy) say(utterance);
  }

  function send(question: string, how: 'typed' | 'spoken'): void {
    type(isBusy ? question : '');
    if (isBusy) return;
    say(inWords(question), {
      onSuccess: how === 'spoken' ? read : noop,
      onError: () => isFieldEmpty.current && type(question),
    });
  }

  return { ...conversation, typed, type, send, follow, hush, ask: text => follow(inWords(text)) };
}
