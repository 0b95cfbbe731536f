import type { Status } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme, type Tone } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Text } from '../Text/Text';

const STATUS_TONES: Record<Status, Tone> = {
  Open: 'plain',
  Working: 'working',
  Done: 'done',
  Cancelled: 'plain',
};

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
    overflow: 'hidden',
  },
});

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { text, fill } = useTheme().tones[tone];
  return (
    <Text variant="tag" style={[styles.tag, { color: text, backgroundColor: fill }]}>
      {label}
    </Text>
  );
}

export function StatusTag({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
