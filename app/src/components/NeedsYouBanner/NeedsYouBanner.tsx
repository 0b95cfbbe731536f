import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNeeds } from '../../hooks/useNeeds';
import { useLayout } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './NeedsYouBanner.styles';

export const NeedsYouBanner = memo(function NeedsYouBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { waiting, quiet } = useNeeds();
  const isComplete = useView(view => view.isComplete);
  const { isShort } = useLayout();
  const count = waiting.length + quiet.length;
  const ink = count > 0 ? 'onTint' : 'muted';
  const parts = compact([
    waiting.length > 0 && t('needs.banner.waiting', { count: waiting.length }),
    quiet.length > 0 && t('needs.banner.quiet', { count: quiet.length }),
  ]);

  return (
    <Touchable
      testID="needs-you"
      style={[styles.banner, isShort && styles.slim, count === 0 && styles.calm]}
      onPress={() => navigation.navigate('NeedsYou')}
    >
      <View style={[styles.ring, isShort && styles.slimRing, count === 0 && styles.calmRing]}>
        {count > 0 ? (
          <Text variant="section" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        ) : (
          <Icon of={Check} ink="accent" />
        )}
      </View>
      <Column fill gap="none">
        <Text variant="row" ink={count > 0 ? 'onTint' : 'text'}>
          {t(isShort && isComplete && count === 0 ? 'needs.empty.title' : 'needs.title')}
        </Text>
        {!isShort && (
          <Text variant="meta" ink={ink}>
            {parts.join(' · ') || t(isComplete ? 'needs.banner.calm' : 'common.loading')}
          </Text>
        )}
      </Column>
      <Icon of={ChevronRight} ink={ink} />
    </Touchable>
  );
});
