import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { Choices } from '../../../components/Chip/Choices';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { usePreference } from '../../../hooks/usePreference';
import { ACCENTS, type Accent } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme';
import { styles } from '../Settings.styles';

const MODES = ['system', 'light', 'dark'] as const;

export function AppearancePage(): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [appearance, setAppearance] = usePreference('appearance');
  const [chosen, setAccent] = usePreference('accent');
  return (
    <Screen title={t('settings.appearance.title')}>
      <Card title={t('settings.appearance.mode')}>
        <Choices
          hideLabel
          label={t('settings.appearance.mode')}
          options={MODES.map(value => ({ value, label: t(`settings.appearance.modes.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
      <Card title={t('settings.appearance.accent')}>
        <Row top>
          {(Object.keys(ACCENTS) as Accent[]).map(accent => (
            <Touchable
              key={accent}
              selected={accent === chosen}
              onPress={() => setAccent(accent)}
              style={styles.swatchChoice}
            >
              <View style={[styles.swatch, { backgroundColor: ACCENTS[accent][scheme].accent }]}>
                {accent === chosen && <Icon of={Check} ink="onAccent" />}
              </View>
              <Text variant="meta" bold centred>
                {t(`settings.appearance.accents.${accent}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </Screen>
  );
}
