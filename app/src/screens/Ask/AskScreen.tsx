import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Column } from '../../components/Layout/Layout';
import { ProGate } from '../../components/ProGate/ProGate';
import { Screen } from '../../components/Screen/Screen';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { useHasPro } from '../../hooks/useView';
import { AskBar } from './components/AskBar';
import { ExchangeView } from './components/ExchangeView';
import { Question, Thinking } from './components/Question';
import { Tools } from './components/Tools';
import { Welcome } from './components/Welcome';
import { useAsking } from './useAsking';

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const asking = useAsking();
  const { exchanges, pending } = asking;
  const scroll = useRef<ScrollView>(null);

  // A long answer is read from its question down, so the page stops there and not at its end.
  const bringIntoSight = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });

  return (
    <TwoPanes>
      <Screen
        title={t('common.ask')}
        scrollRef={scroll}
        action={<Tools onClear={exchanges.length > 0 ? asking.clear : undefined} />}
        footer={hasPro && <AskBar asking={asking} />}
      >
        <ProGate>
          <Column gap="m" role="log" aria-live="polite">
            {exchanges.map((exchange, index) => (
              <ExchangeView
                key={exchange.id}
                exchange={exchange}
                isLatest={index === exchanges.length - 1}
                asking={asking}
                onAppear={bringIntoSight}
              />
            ))}
            {pending !== null && (
              <Column gap="m" onLayout={bringIntoSight}>
                <Question text={pending} />
                <Thinking />
              </Column>
            )}
          </Column>
          {exchanges.length === 0 && pending === null && <Welcome onAsk={asking.ask} />}
        </ProGate>
      </Screen>
    </TwoPanes>
  );
}
