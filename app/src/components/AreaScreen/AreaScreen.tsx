import { upperFirst } from 'es-toolkit';
import { use, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { InSight } from '../../hooks/inSight';
import { usePageTitle } from '../../hooks/usePageTitle';
import { useLayout, useToday } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import type { Area } from '../../routes';
import { SIZE } from '../../theme/tokens';
import { Column, Row } from '../Layout/Layout';
import { NeedsYouBanner } from '../NeedsYouBanner/NeedsYouBanner';
import { useStyles } from '../Screen/Screen.styles';
import { TabBar } from '../TabBar/TabBar';
import { Text } from '../Text/Text';

interface Props extends PropsWithChildren {
  area: Area;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** For a VirtualList, which should then leave `SIZE.dock` of clearance. */
  fixed?: boolean;
  /** An open search field. The banner and tab bar give way, or the keyboard would leave no room. */
  search?: ReactNode;
}

/** One of the five tabs: its title, the Needs you banner, its content and the tab bar. */
export function AreaScreen({ area, actions, fixed, search, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useWords().date(useToday(), 'long');
  const { hasRail, isShort } = useLayout();
  const title = t(`common.areas.${area}`);
  usePageTitle(title);

  // Mine lies under every address that is opened directly, and shouldn't slow it down.
  const isInSight = use(InSight);
  const [wasSeen, setSeen] = useState(isInSight);
  if (isInSight && !wasSeen) setSeen(true);
  if (!wasSeen) return null;

  return (
    <SafeAreaView style={styles.page}>
      <Column gap="m" style={[styles.column, styles.header]}>
        <Row>
          <Column fill gap="none">
            {!isShort && (
              <Text variant="meta" ink="muted">
                {upperFirst(today)}
              </Text>
            )}
            <Text variant="title" heading={1}>
              {title}
            </Text>
          </Column>
          {actions}
        </Row>
        {search ?? <NeedsYouBanner />}
      </Column>
      <Column fill gap="none">
        {fixed ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, { paddingBottom: SIZE.dock }]}
          >
            {children}
          </ScrollView>
        )}
        {!hasRail && !search && <TabBar current={area} />}
      </Column>
    </SafeAreaView>
  );
}
