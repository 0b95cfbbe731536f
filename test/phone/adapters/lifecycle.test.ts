import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { instances } from '../../../app/src/device/phone/instances';
import { lifecycle } from '../../../app/src/device/phone/lifecycle';
import { settle } from '../support/platform';

const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

test('watching the connection probes no outside address', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('only real changes of connection are reported, and unknown counts as online', () => {
  const listener = jest.fn();
  lifecycle.onConnection(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const isConnected of [null, true, true, false, true]) report({ isConnected });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('coming back to the app is reported, and leaving it is not', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) report(state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('jobs under one name take turns, even after one fails', async () => {
  const order: string[] = [];
  await Promise.allSettled([
    instances.exclusively('outbox', async () => {
      await settle();
      order.push('first');
      throw new Error('full');
    }),
    instances.exclusively('outbox', async () => order.push('second')),
    instances.exclusively('copy', async () => order.push('unrelated')),
  ]);
  expect(order).toEqual(['unrelated', 'first', 'second']);
});
