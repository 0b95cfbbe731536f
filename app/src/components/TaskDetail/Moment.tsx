import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import type { Ink } from '../../theme/theme';
import { Text } from '../Text/Text';
import { useStyles } from './TaskDetail.styles';

/** When something was said or done, or that it still waits to be sent. */
export function Moment({
  of: { id, at },
  ink = 'muted',
}: {
  of: { id: string; at: number };
  ink?: Ink;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const isPending = useView(view => view.pending.has(id));
  return (
    <Text variant="meta" ink={ink} style={useStyles().moment}>
      {isPending ? t('sync.pending') : words.moment(at)}
    </Text>
  );
}
