import type { User } from '@overto/domain/accounts/user';
import { hasArrived } from '@overto/domain/tasks/arrival';
import { isOverdue } from '@overto/domain/tasks/quiet';
import type { Task } from '@overto/domain/tasks/task';
import { appLanguageOf } from '@overto/domain/text/language';
import { daysBetween } from '@overto/domain/time/days';
import { DAY } from '@overto/domain/time/durations';
import { appUrlOf } from '../delivery/itemize';
import type { Block, Card, Letter } from '../delivery/mail/letter';
import { phrasesFor } from '../delivery/wording/phrases';
import { calendar } from '../platform/calendar';
import type { Server } from '../platform/server';
import { DIGEST_PHRASES, type Progress } from './phrases';

const MOST_CARDS = 12;

function progressOf(task: Task): Progress {
  if (task.isChore) return 'unfinished';
  if (task.status === 'Working') return 'started';
  if (task.openedAt !== null) return 'opened';
  return hasArrived(task) ? 'unopened' : 'undelivered';
}

export function digestLetter(server: Server, user: User, quiet: Task[]): Letter {
  const { APP_URL } = server.settings;
  const now = server.now();
  const today = calendar.dayOf(now, user.timeZone);
  const language = appLanguageOf(user.language);
  const phrases = DIGEST_PHRASES[language];

  const cardOf = (task: Task): Card => ({
    type: 'card',
    title: task.title,
    url: appUrlOf(server, task),
    facts: [
      task.assigneeName === null
        ? phrases.formerMember
        : phrases.progress[progressOf(task)](task.assigneeName),
    ],
    flag:
      task.due && isOverdue(task, now)
        ? { tone: 'late', text: phrases.late(Math.max(0, daysBetween(task.due.day, today))) }
        : { tone: 'quiet', text: phrases.quiet(Math.floor((now - task.lastEventAt) / DAY)) },
  });

  const heading = phrases.heading(quiet.length);
  const unlisted = quiet.length - MOST_CARDS;
  const more: Block[] = unlisted > 0 ? [{ type: 'paragraph', text: phrases.more(unlisted) }] : [];
  return {
    language,
    subject: quiet.length === 1 ? `${heading}: ${quiet[0]?.title}` : heading,
    heading,
    blocks: [
      ...quiet.slice(0, MOST_CARDS).map(cardOf),
      ...more,
      { type: 'button', label: phrases.open, url: `${APP_URL}/needs-you` },
    ],
    footer: phrases.footer,
    footerLink: { label: phrasesFor(language, []).emailSettings, url: `${APP_URL}/settings` },
  };
}
