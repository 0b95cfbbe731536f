import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Thump } from '../../../components/StampCard/Thump';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../KidDevice.styles';

interface Props {
  icon: LucideIcon;
  text: string;
  isNew: boolean;
}

export function Praise({ icon, text, isNew }: Props): ReactElement {
  return (
    <View style={useStyles().praise}>
      <Thump isNew={isNew}>
        <Icon of={icon} ink="done" size={24} />
      </Thump>
      <Text variant="row" ink="done">
        {text}
      </Text>
    </View>
  );
}
