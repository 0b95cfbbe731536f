import type { PersonGroup } from '@overto/domain/tasks/lists';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { Eyebrow } from '../../../components/Section/Section';
import { Tag } from '../../../components/Tag/Tag';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useSession } from '../../../hooks/useSession';
import { useWords } from '../../../hooks/useWords';
import { SIZE } from '../../../theme/tokens';

export function PersonHeading({
  group: { id, name, open, late },
}: {
  group: PersonGroup;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  if (id === useSession().account.id) return <Eyebrow>{t('lists.ownTasks')}</Eyebrow>;
  return (
    <Touchable onPress={() => navigation.navigate('Person', { personId: id })}>
      <Row style={{ minHeight: SIZE.touch }}>
        <Row fill wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="row" numberOfLines={1}>
            {words.name(name)}
          </Text>
          <Row wrap>
            {late > 0 && <Tag tone="late" label={t('lists.late', { count: late })} />}
            {open > 0 && <Tag tone="plain" label={t('lists.open', { count: open })} />}
          </Row>
        </Row>
        <Icon of={ChevronRight} ink="muted" />
      </Row>
    </Touchable>
  );
}
