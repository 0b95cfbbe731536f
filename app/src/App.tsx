import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Ports } from './device/ports';
import { PortsContext } from './hooks/usePorts';
import { createI18n } from './locales/i18n';
import { Root } from './navigation/Root';
import { createQueryClient } from './services/queryClient';
import { createStore } from './store/store';

export function App({ ports }: { ports: Ports }): ReactElement {
  const [store] = useState(createStore);
  const [cache] = useState(createQueryClient);
  const [i18n] = useState(createI18n);
  return (
    <PortsContext value={ports}>
      <Provider store={store}>
        <QueryClientProvider client={cache}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <Root />
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </Provider>
    </PortsContext>
  );
}
