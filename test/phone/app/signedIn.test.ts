import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import AddressBook from 'react-native-contacts';
import { storeCopy, storeSignIn, unsentChanges } from '../support/account';
import { launch, press, resize } from '../support/phone';

const tab = (name: string) => screen.queryByRole('tab', { name });

const card = (displayName: string, number: string) => ({
  recordID: number,
  displayName,
  emailAddresses: [],
  phoneNumbers: [{ label: 'mobile', number }],
});

beforeEach(async () => {
  await storeCopy();
  await storeSignIn();
});

test('with no network, it opens on the stored lists and stays signed in', async () => {
  launch();
  expect(await screen.findByText('Approve the hiring plan')).toBeVisible();
  fireEvent.press(tab('Handed off'));
  expect(await screen.findByText('Renew the lease')).toBeVisible();
  await waitFor(() => expect(getAuth().currentUser?.uid).toBe('ana'));
});

test('words from Siri become a draft at a cold start, and nothing is saved until the tap', async () => {
  launch({ link: `overto://new?text=${encodeURIComponent('Maya send the Q&A + 5% tomorrow')}` });
  const handOff = await screen.findByRole('button', { name: 'Hand off to Maya' });
  expect(await unsentChanges()).toEqual([]);

  fireEvent.press(handOff);
  await waitFor(async () => expect(await unsentChanges()).toHaveLength(1));
  expect(await unsentChanges()).toMatchObject([
    {
      type: 'create',
      assignee: { name: 'Maya Chen' },
      fields: { title: 'Send the Q&A + 5%', due: { time: null } },
    },
  ]);
});

test('a task goes to a device contact, and no other contact leaves the address book', async () => {
  jest
    .spyOn(AddressBook, 'getAllWithoutPhotos')
    .mockResolvedValue([card('Luis Ramos', '(415) 555-0132'), card('Priya Shah', '415 555 0199')]);
  launch({ link: 'overto://new?text=Fix%20the%20sink' });
  await press('More');
  await press(/Luis Ramos/);
  await press('Add person');
  await press('Hand off to Luis');

  await waitFor(async () =>
    expect(await unsentChanges()).toMatchObject([
      { type: 'savePerson', details: { name: 'Luis Ramos', phone: '+14155550132' } },
      { type: 'create', fields: { title: 'Fix the sink' } },
    ]),
  );
});

test.each([
  ['never answers', () => new Promise(() => {}), 'Reading your contacts…'],
  [
    'holds 20,000 people',
    async () => Array.from({ length: 20_000 }, (_, n) => card(`Person ${n}`, String(n))),
    /19,980 more/,
  ],
])('recent people and typing someone in work while the address book %s', async (_, read, sign) => {
  jest.spyOn(AddressBook, 'getAllWithoutPhotos').mockImplementation(read);
  launch({ link: 'overto://new' });
  await press('More');
  expect(await screen.findByText(sign)).toBeVisible();
  expect(screen.getByText('Maya Chen')).toBeVisible();
  await press(/Someone new/);
  expect(screen.getByLabelText('Email or mobile number')).toBeVisible();
});

test('a foldable shows two panes, and folding keeps the task and the typed note', async () => {
  const note = () => screen.getByLabelText('Add a note');
  launch({ width: 700, hasHinge: true });
  fireEvent.press(await screen.findByText('Approve the hiring plan'));
  fireEvent.changeText(await waitFor(note), 'Half a thought');
  expect(tab('Mine')).toBeVisible();

  resize(599);
  await waitFor(() => expect(tab('Mine')).toBeNull());
  expect(await waitFor(note)).toHaveDisplayValue('Half a thought');
  fireEvent.changeText(note(), 'A whole thought');

  resize(600);
  await waitFor(() => expect(tab('Mine')).toBeVisible());
  expect(note()).toHaveDisplayValue('A whole thought');
});

test('a tablet with no hinge keeps one pane', async () => {
  launch({ width: 1_024 });
  fireEvent.press(await screen.findByText('Approve the hiring plan'));
  await screen.findByLabelText('Add a note');
  expect(tab('Mine')).toBeNull();
});
