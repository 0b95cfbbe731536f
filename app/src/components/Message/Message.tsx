import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Ink } from '../../theme/theme';
import { SIZE } from '../../theme/tokens';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

interface Props {
  icon: LucideIcon;
  text: string;
  /** Stays whole when the text before it is cut short. */
  after?: string;
  ink?: Ink;
  bold?: boolean;
  lines?: number;
  role?: 'alert' | 'status';
}

/** A small line of text after an icon. */
export function Message({
  icon,
  text,
  after,
  ink = 'muted',
  bold,
  lines,
  role,
}: Props): ReactElement {
  useAnnouncement(role && text);
  return (
    <Row gap="snug" role={role}>
      <Icon of={icon} ink={ink} size={SIZE.smallIcon} />
      <Text variant="meta" ink={ink} bold={bold} numberOfLines={lines}>
        {text}
      </Text>
      {after !== undefined && (
        <Text variant="meta" ink={ink} style={{ flexShrink: 0 }}>
          · {after}
        </Text>
      )}
    </Row>
  );
}

/** Draws nothing while there is no error, so a form can always include it. */
export function ErrorMessage({ text }: { text: string | undefined }): ReactElement | null {
  return text ? <Message role="alert" icon={TriangleAlert} ink="error" bold text={text} /> : null;
}
