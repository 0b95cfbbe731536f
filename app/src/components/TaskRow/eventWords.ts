import type { TaskEvent, TaskEventType } from '@overto/domain/tasks/event';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Forward from 'lucide-react-native/icons/forward';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Words } from '../../locales/words';

export const EVENT_ICONS: Record<TaskEventType, LucideIcon> = {
  created: Send,
  started: Play,
  note: MessageCircle,
  done: Check,
  reassigned: Forward,
  reopened: RotateCcw,
  checkin_sent: Hand,
  edited: Pencil,
  due_changed: Calendar,
  handed_back: Undo2,
  time_requested: CalendarClock,
  reopen_requested: RotateCcw,
  request_declined: Pin,
  resent: Send,
  cancelled: Ban,
};

function phraseOf({
  type,
  to,
  due,
  actorId,
}: TaskEvent): TaskEventType | 'added' | 'took_back' | 'due_removed' | 'kept_done' {
  if (to?.id === actorId) return type === 'created' ? 'added' : 'took_back';
  if (type === 'due_changed' && !due) return 'due_removed';
  return type === 'request_declined' && due === undefined ? 'kept_done' : type;
}

/** An event as who did it and what they did: "Maya", "started". */
export function describeEvent(
  event: TaskEvent,
  myIds: string[],
  t: TFunction,
  words: Words,
): [string, string] {
  const isMine = myIds.includes(event.actorId);
  const phrase = phraseOf(event);
  const values = {
    name: words.firstName(event.to?.name ?? null),
    due: event.due && words.fixedDue(event.due),
  };
  if (isMine) return [t('common.you'), t(`events.mine.${phrase}`, values)];
  return [
    words.firstName(event.actorName),
    t(myIds.includes(event.to?.id ?? '') ? 'events.toYou' : `events.theirs.${phrase}`, values),
  ];
}
