import { reasonOf } from '@overto/domain/api/failure';
import { PAIRING_CODE_LENGTH } from '@overto/domain/kids/pairKid';
import { digitsOf } from '@overto/domain/text/digits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { styles } from '../../components/Credentials/Credentials.styles';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { usePairDevice } from '../../hooks/usePairDevice';
import { useWords } from '../../hooks/useWords';

export function KidPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { mutate: pair, reset, error, isPending, isSuccess } = usePairDevice();
  const [code, setCode] = useState('');
  const [isShort, setShort] = useState(false);
  const busy = isPending || isSuccess;

  function startAgain(failure: Error): void {
    if (reasonOf(failure) !== 'offline') setCode('');
  }

  function send(digits: string): void {
    if (digits.length < PAIRING_CODE_LENGTH) setShort(true);
    else if (!busy) pair(digits, { onError: startAgain });
  }

  function type(text: string): void {
    if (busy) return;
    const digits = digitsOf(text).slice(0, PAIRING_CODE_LENGTH);
    reset();
    setShort(false);
    setCode(digits);
    if (digits.length === PAIRING_CODE_LENGTH) send(digits);
  }

  function problem(): string | undefined {
    if (isShort) return t('kids.entry.short');
    const reason = error && reasonOf(error);
    return reason === 'offline' || reason === 'tooManyTries'
      ? t(`kids.entry.${reason}`)
      : words.failure(error);
  }

  return (
    <Screen
      title={t('kids.entry.title')}
      footer={<Button main label={t('kids.entry.go')} busy={busy} onPress={() => send(code)} />}
    >
      <Card gap="m">
        <Text variant="row">{t('kids.entry.ask')}</Text>
        <TextField
          hideLabel
          autoFocus
          label={t('kids.entry.label')}
          inputMode="numeric"
          autoComplete="off"
          style={styles.code}
          value={code}
          error={problem()}
          onChangeText={type}
          onSubmitEditing={() => send(code)}
        />
      </Card>
      <Card tone="tint">
        <Text bold ink="onTint">
          {t('kids.entry.noCode')}
        </Text>
        <Text ink="onTint">{t('kids.entry.howToGet')}</Text>
      </Card>
    </Screen>
  );
}
