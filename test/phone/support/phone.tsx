import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { AppRegistry, Dimensions, Linking } from 'react-native';
import { hasSystemFeature } from 'react-native-device-info';
import { name } from '../../../app/app.json';

// Nothing then waits on the real clock, neither a test nor a retry that outlives it.
jest.useFakeTimers();

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../app/index');
const [, startApp] = register.mock.calls.find(([key]) => key === name)!;

// Firestore would log that it is offline.
setLogLevel('silent');

// React logs a screen that throws, and the app then shows its recovery page.
jest.spyOn(console, 'error');
afterEach(() => expect(console.error).not.toHaveBeenCalled());

export function resize(width: number) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Starts the app through its release entry point, as the system does. */
export function launch({ link = null, width = 390, hasHinge = false } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  jest
    .mocked(hasSystemFeature)
    .mockImplementation(async feature => hasHinge && feature.endsWith('.hinge_angle'));
  resize(width);
  const App = startApp();
  render(<App />);
}

export async function press(label: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name: label }));
}
