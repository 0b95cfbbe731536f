import notifee, { EventType } from '@notifee/react-native';
import { startNotices } from '../../../app/src/device/phone/notices';
import { onAndroid, settle } from '../support/platform';

const notice = { id: 'a', title: 'Fix <b> & <i>', body: '1 < 2', path: '/tasks/a' };
const shown = () => jest.mocked(notifee.displayNotification).mock.lastCall[0];

test("people's words stay text, though Android reads a notice as HTML", async () => {
  await startNotices().show(notice);
  expect(shown()).toMatchObject({ title: 'Fix <b> & <i>', body: '1 < 2' });

  onAndroid();
  await startNotices().show(notice);
  expect(shown()).toMatchObject({ title: 'Fix &lt;b&gt; &amp; &lt;i&gt;', body: '1 &lt; 2' });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap opens the task and a dismissal does not, through %s',
  async events => {
    const notices = startNotices();
    const open = jest.fn();
    notices.onOpen(open);
    await notices.show(notice);

    const [report] = jest.mocked(notifee[events]).mock.lastCall;
    await report({ type: EventType.DISMISSED, detail: { notification: shown() } });
    await report({ type: EventType.PRESS, detail: { notification: shown() } });
    expect(open.mock.calls).toEqual([['/tasks/a']]);
  },
);

test('the tap that started the app waits for a listener', async () => {
  onAndroid();
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({ notification: { data: { path: '/tasks/a' } } });
  const notices = startNotices();
  await settle();

  const open = jest.fn();
  notices.onOpen(open);
  await settle();
  expect(open.mock.calls).toEqual([['/tasks/a']]);
});
