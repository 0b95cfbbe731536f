import { cardOf, STAMPS_PER_CARD } from '@overto/domain/kids/stamp';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { useStyles } from './StampCard.styles';
import { StampSlot } from './StampSlot';

const ROWS = chunk(range(STAMPS_PER_CARD), STAMPS_PER_CARD / 2);

/** The card in hand, out of all the on-time stamps that a kid has earned. */
export function StampCard({ earned }: { earned: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [earnedBefore] = useState(earned);
  const { stamps, fullCards } = cardOf(earned);
  const firstNew = stamps - (earned - earnedBefore);
  return (
    <Card gap="m">
      <Row wrap style={styles.spread}>
        <Text variant="row" aria-live="polite">
          {t('kids.stamps', { stamps, of: STAMPS_PER_CARD })}
        </Text>
        {fullCards > 0 && <Tag tone="tint" label={t('kids.fullCards', { count: fullCards })} />}
      </Row>
      <Column aria-hidden gap="s" style={styles.grid}>
        {ROWS.map((slots, row) => (
          <Row key={row}>
            {slots.map(index => (
              // Keyed by the stamp's number, so that the first on a new card lands too.
              <StampSlot
                key={earned - stamps + index}
                index={index}
                isStamped={index < stamps}
                isNew={index >= firstNew}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}
