import type { Entry } from '@overto/domain/ask/conversation';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { Bubble } from '../../../components/Bubble/Bubble';
import { RemovableChip } from '../../../components/Chip/RemovableChip';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../Ask.styles';
import type { Asking } from '../useAsking';
import { CheckIns } from './CheckIns';
import { Choices } from './Choices';
import { Citations } from './Citations';
import { DraftView } from './DraftView';
import { Question } from './Question';

interface Props {
  exchange: Entry;
  isLatest: boolean;
  asking: Asking;
  onAppear(event: LayoutChangeEvent): void;
}

/** A question and its reply. Earlier ones fold their tasks away. */
export function ExchangeView({ exchange, isLatest, asking, onAppear }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastWidth = useRef(0);
  const { id, asked, reply, fate } = exchange;
  const { text, chips, cites, draft } = reply;

  function noteLayout(event: LayoutChangeEvent): void {
    const { width } = event.nativeEvent.layout;
    // A new width rewraps all that is above. A covered screen has none.
    if (width === 0 || width === lastWidth.current) return;
    lastWidth.current = width;
    if (isLatest) onAppear(event);
  }

  return (
    <Column gap="m" testID="exchange" onLayout={noteLayout}>
      <Question text={asked} />
      <Bubble wide>
        <Text selectable>{text}</Text>
        {chips.length > 0 && (
          <Row wrap gap="snug" style={styles.readings}>
            {chips.map(({ label, turn }) => (
              <RemovableChip
                key={label}
                label={label}
                removeLabel={t('ask.removeChip', { label })}
                onRemove={() => asking.follow({ text: t('ask.without', { label }), turn })}
              />
            ))}
          </Row>
        )}
        <Citations taskIds={cites} isFolded={!isLatest} />
        {isLatest && <Choices reply={reply} asking={asking} />}
        {draft && draft.type !== 'checkIn' ? (
          <DraftView
            draft={draft}
            taskIds={cites}
            fate={fate}
            onSettle={next => asking.settle(id, next)}
          />
        ) : (
          (isLatest || draft) && <CheckIns taskIds={cites} wasAskedFor={draft !== null} />
        )}
      </Bubble>
    </Column>
  );
}
