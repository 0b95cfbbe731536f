import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { onDemand } from '../components/OnDemand/onDemand';
import { SyncBar } from '../components/SyncBar/SyncBar';
import { SideRail } from '../components/TabBar/SideRail';
import { useFollowAccount } from '../hooks/root/useFollowAccount';
import { useSession } from '../hooks/useSession';
import { useShownSheet } from '../hooks/useSheet';
import { useLayout } from '../hooks/useSurroundings';

const TaskSheet = onDemand(
  async () => (await import('../components/TaskSheet/TaskSheet')).TaskSheet,
);

const styles = StyleSheet.create({ fill: { flex: 1 }, beside: { flex: 1, flexDirection: 'row' } });

/** What stands around every signed-in screen. */
export function AccountFrame({
  routes,
  children,
}: PropsWithChildren<{ routes: { name: string }[] }>): ReactElement {
  useFollowAccount();
  const { account } = useSession();
  const { hasRail } = useLayout();
  const sheet = useShownSheet();
  return (
    <View style={styles.fill}>
      {account.kind === 'user' && <SyncBar />}
      <View style={styles.beside}>
        {hasRail && account.kind === 'user' && <SideRail routes={routes} />}
        {/* Its own provider, so that screens don't clear the status bar again under the sync bar. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
      {sheet && <TaskSheet sheet={sheet} />}
    </View>
  );
}
