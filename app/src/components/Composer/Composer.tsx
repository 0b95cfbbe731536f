import { lengthOf } from '@overto/domain/text/length';
import { requiredText } from '@overto/domain/text/schemas';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { GrowingField } from '../TextField/GrowingField';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  max: number;
  autoFocus?: boolean;
  /** Takes the send button's place, such as a microphone while nothing is typed. */
  button?: ReactNode;
  onChange(text: string): void;
  /** Gets tidied text within the limit. */
  onSend(text: string): void;
}

const styles = StyleSheet.create({ send: { width: 48, height: 48 } });

export function Composer({
  label,
  value,
  max,
  autoFocus,
  button,
  onChange,
  onSend,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { data: text } = useMemo(() => requiredText(max), [max]).safeParse(value);
  const send = (): void => (text ? onSend(text) : undefined);
  return (
    <Row top>
      <Column fill>
        <GrowingField
          round
          hideLabel
          label={label}
          placeholder={label}
          autoFocus={autoFocus}
          value={value}
          error={!text && lengthOf(value) > max ? words.problem('tooLong', max) : undefined}
          enterKeyHint="send"
          onChangeText={onChange}
          onEnter={send}
        />
      </Column>
      {button ?? (
        <IconButton
          kind="primary"
          icon={ArrowUp}
          label={t('common.send')}
          style={styles.send}
          disabled={!text}
          onPress={send}
        />
      )}
    </Row>
  );
}
