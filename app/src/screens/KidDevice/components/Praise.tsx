import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { Thump } from '../../../components/StampCard/Thump';
import { Text } from '../../../components/Text/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Ink } from '../../../theme/theme';
import { styles } from '../KidDevice.styles';

interface Props {
  icon: LucideIcon;
  text: string;
  ink: Ink;
  isNew: boolean;
}

export function Praise({ icon, text, ink, isNew }: Props): ReactElement {
  useAnnouncement(isNew ? text : undefined);
  return (
    <Row role="status" style={styles.praise}>
      <Thump isNew={isNew}>
        <Icon of={icon} ink={ink} size={24} />
      </Thump>
      <Text selectable={false} variant="row" ink={ink}>
        {text}
      </Text>
    </Row>
  );
}
