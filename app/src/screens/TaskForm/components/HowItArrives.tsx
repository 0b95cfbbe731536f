import type { AssigneeRef } from '@overto/domain/tasks/commands';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Message } from '../../../components/Message/Message';
import { useRouteTo, type Route } from '../../../hooks/useRouteTo';
import { useIsOnline } from '../../../hooks/useSurroundings';
import { useWords } from '../../../hooks/useWords';
import { useStyles } from '../TaskForm.styles';

const ICONS: Record<Route, LucideIcon> = {
  self: Inbox,
  kid: Smile,
  app: Mail,
  email: Mail,
  throughGroup: Mail,
  text: MessageCircle,
  ownText: MessageCircle,
};

export function HowItArrives({ assignee }: { assignee: AssigneeRef }): ReactElement {
  const { t } = useTranslation();
  const name = useWords().firstName(assignee.name);
  const route = useRouteTo(assignee) ?? 'self';
  const mustWait = !useIsOnline() && route !== 'self';
  return (
    <View style={useStyles().arrival}>
      <Message
        icon={mustWait ? CloudOff : ICONS[route]}
        text={t(`form.arrives.${mustWait ? 'later' : route}`, { name })}
      />
    </View>
  );
}
