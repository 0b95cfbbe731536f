import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { Arrival } from '../components/Layout/Arrival';
import { InSight } from '../hooks/inSight';
import { AREAS } from '../routes';
import { useTheme } from '../theme/theme';
import { AccountFrame } from './AccountFrame';
import { linkingFor } from './linking';
import { OnceLoaded } from './OnceLoaded';
import { SCREENS, type Audience } from './screens';

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Overto` : 'Overto',
};

function Page({ children }: PropsWithChildren): ReactElement {
  return (
    <InSight value={useIsFocused()}>
      <Arrival role="main">{children}</Arrival>
    </InSight>
  );
}

interface Props {
  audience: Audience;
  initialState?: InitialState;
}

export function Navigator({ audience, initialState }: Props): ReactElement {
  const { colors } = useTheme();
  const linking = useMemo(() => linkingFor(audience), [audience]);

  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={documentTitle}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: AREAS.some(area => area === route.name) ? 'none' : 'default',
        })}
        screenLayout={({ children }) => <Page>{children}</Page>}
        layout={
          audience === 'guest'
            ? undefined
            : ({ children, state }) => (
                <OnceLoaded params={state.routes.at(-1)?.params}>
                  <AccountFrame routes={state.routes}>{children}</AccountFrame>
                </OnceLoaded>
              )
        }
      >
        {Object.entries(SCREENS[audience]).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
