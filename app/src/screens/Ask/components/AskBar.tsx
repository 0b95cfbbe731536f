import { LIMITS } from '@overto/domain/limits';
import { difference } from 'es-toolkit';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { Chip } from '../../../components/Chip/Chip';
import { ChipStrip } from '../../../components/Chip/ChipStrip';
import { Composer } from '../../../components/Composer/Composer';
import { Column } from '../../../components/Layout/Layout';
import { ErrorMessage, Message } from '../../../components/Message/Message';
import { useDictation } from '../../../hooks/useDictation';
import { usePermission } from '../../../hooks/usePermission';
import { usePorts } from '../../../hooks/usePorts';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { useIsOnline } from '../../../hooks/useSurroundings';
import { useWords } from '../../../hooks/useWords';
import { toast } from '../../../services/toast';
import { useStyles } from '../Ask.styles';
import type { Asking } from '../useAsking';
import { MicrophoneOffer } from './MicrophoneOffer';

/** Suggestions, the field, and one round button: the microphone until something is typed. */
export function AskBar({ asking }: { asking: Asking }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const isOnline = useIsOnline();
  const asked = asking.exchanges.map(exchange => exchange.asked);
  const suggestions = difference(useSuggestions(), asked);
  // Every other state shows its own next step.
  const isAnswered = asking.exchanges.at(-1)?.reply.outcome === 'answer';
  const [permission, requestPermission] = usePermission(usePorts().listener);
  const [isOffering, setIsOffering] = useState(false);
  const { heard, start, finish } = useDictation({
    onSaid: question => asking.send(question, 'spoken'),
    onFail: () => toast(t('ask.mic.failed')),
  });
  const isListening = heard !== null;
  const mayListen = (permission === 'granted' || permission === 'unasked') && asking.typed === '';

  function listen(): void {
    asking.hush();
    if (permission === 'granted') start();
    else setIsOffering(true);
  }

  async function allow(): Promise<void> {
    setIsOffering(false);
    if ((await requestPermission()) === 'granted') start();
    else toast(t('ask.mic.refused'));
  }

  const microphone = (
    <IconButton
      kind="primary"
      icon={isListening ? Square : Mic}
      label={t(isListening ? 'ask.mic.stop' : 'ask.mic.start')}
      style={styles.round}
      onPress={isListening ? finish : listen}
    />
  );

  return (
    <Column gap="xs">
      {isOnline ? (
        <ErrorMessage text={words.failure(asking.error)} />
      ) : (
        <Message role="status" icon={WifiOff} text={t('ask.offline')} />
      )}
      {isOnline && isAnswered && suggestions.length > 0 && (
        <View style={styles.bleed}>
          <ChipStrip label={t('ask.suggestions')}>
            {suggestions.map(question => (
              <Chip key={question} label={question} onPress={() => asking.ask(question)} />
            ))}
          </ChipStrip>
        </View>
      )}
      <Composer
        label={t(isListening ? 'ask.mic.listening' : 'ask.field')}
        value={heard ?? asking.typed}
        max={LIMITS.question}
        button={isListening || mayListen ? microphone : undefined}
        onChange={asking.type}
        onSend={question => (isListening ? finish() : asking.send(question, 'typed'))}
      />
      {isOffering && <MicrophoneOffer onAllow={allow} onClose={() => setIsOffering(false)} />}
    </Column>
  );
}
