import AddressBook from 'react-native-contacts';
import { contacts } from '../../../app/src/device/phone/contacts';

const mobile = { label: 'mobile', number: '(415) 555-0132' };
const card = fields => ({ emailAddresses: [], phoneNumbers: [mobile], ...fields });

function list(...cards) {
  jest.spyOn(AddressBook, 'getAllWithoutPhotos').mockResolvedValue(cards);
  return contacts.list();
}

test('a contact has each address once, and nothing else from the card', async () => {
  const maya = card({
    recordID: '7',
    displayName: 'Maya Chen',
    emailAddresses: [{ label: 'work', email: 'maya@example.com' }],
    phoneNumbers: [mobile, mobile],
    note: 'Door code 4411',
  });
  expect(await list(maya)).toEqual([
    {
      id: '7',
      name: 'Maya Chen',
      addresses: [
        { label: 'work', value: 'maya@example.com' },
        { label: 'mobile', value: '(415) 555-0132' },
      ],
    },
  ]);
});

test('with no display name, a contact goes by its name parts or its company', async () => {
  const found = await list(
    card({ givenName: 'Ben', familyName: 'Ortiz' }),
    card({ givenName: 'Mum', familyName: null }),
    card({ givenName: '', familyName: '', company: 'Ace Plumbing' }),
  );
  expect(found.map(({ name }) => name)).toEqual(['Ben Ortiz', 'Mum', 'Ace Plumbing']);
});

test('a contact who cannot be reached is left out', async () => {
  expect(await list(card({ displayName: 'Luis', phoneNumbers: [] }))).toEqual([]);
});
