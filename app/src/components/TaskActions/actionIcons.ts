import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ActionName } from '../../hooks/useTaskActions';
import { EVENT_ICONS } from '../TaskRow/eventWords';

/** An action looks like the event that it will leave in the history. */
export const ACTION_ICONS: Record<ActionName, LucideIcon> = {
  start: EVENT_ICONS.started,
  done: EVENT_ICONS.done,
  askTime: EVENT_ICONS.time_requested,
  handBack: EVENT_ICONS.handed_back,
  askReopen: EVENT_ICONS.reopen_requested,
  accept: EVENT_ICONS.done,
  decline: EVENT_ICONS.request_declined,
  resend: EVENT_ICONS.resent,
  text: EVENT_ICONS.created,
  note: EVENT_ICONS.note,
  due: EVENT_ICONS.due_changed,
  edit: EVENT_ICONS.edited,
  reassign: EVENT_ICONS.reassigned,
  takeBack: EVENT_ICONS.handed_back,
  reopen: EVENT_ICONS.reopened,
  cancel: EVENT_ICONS.cancelled,
  checkIn: Sparkles,
  delete: Trash,
  markRead: Eye,
  snooze: AlarmClock,
  unsnooze: AlarmClockOff,
  stop: BellOff,
};
