import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Screen } from '../../../components/Screen/Screen';
import { StartOver } from '../../../components/StartOver/StartOver';
import { useTheme } from '../../../theme/theme';
import { CopyAndShare } from './CopyAndShare';
import { useStyles } from './ReviewEditor.styles';

interface Props {
  text: string;
  onChange(text: string): void;
  onDiscard(): void;
}

export function ReviewEditor({ text, onChange, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Screen
      title={t('writers.review.title')}
      action={<StartOver onConfirm={onDiscard} />}
      footer={<CopyAndShare text={text} />}
    >
      <TextInput
        multiline
        aria-label={t('writers.review.draft')}
        keyboardAppearance={scheme}
        value={text}
        onChangeText={onChange}
        style={styles.page}
      />
    </Screen>
  );
}
