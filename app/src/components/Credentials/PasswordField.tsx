import { PASSWORD_LENGTH } from '@overto/domain/accounts/forms';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TYPE } from '../../theme/tokens';
import { IconButton } from '../Button/IconButton';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { FormField } from '../TextField/FormField';
import { styles } from './Credentials.styles';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isShown, setShown] = useState(false);
  return (
    <Column gap="snug">
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <View>
        <FormField
          {...props}
          hideLabel
          max={PASSWORD_LENGTH.max}
          secureTextEntry={!isShown}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          style={styles.password}
        />
        <IconButton
          kind="bare"
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'signIn.conceal' : 'signIn.reveal')}
          onPress={() => setShown(!isShown)}
          style={[styles.reveal, { marginTop: ((fontScale - 1) * TYPE.body.lineHeight) / 2 }]}
        />
      </View>
    </Column>
  );
}
