import { compact, uniqBy } from 'es-toolkit';
import AddressBook, { type Contact } from 'react-native-contacts';
import { PERMISSIONS } from 'react-native-permissions';
import type { Contacts, DeviceContact } from '../ports';
import { needing } from './permissions';

function toDeviceContact(contact: Contact): DeviceContact {
  const { recordID, displayName, givenName, familyName, company } = contact;
  const addresses = [
    ...contact.emailAddresses.map(({ label, email }) => ({ label, value: email })),
    ...contact.phoneNumbers.map(({ label, number }) => ({ label, value: number })),
  ];
  return {
    id: recordID,
    // Only Android has a display name.
    name: displayName || compact([givenName, familyName]).join(' ') || company || '',
    // Android lists an address once for each account that knows it.
    addresses: uniqBy(addresses, ({ value }) => value),
  };
}

export const contacts: Contacts = {
  kind: 'book',
  ...needing({ android: [PERMISSIONS.ANDROID.READ_CONTACTS], ios: [PERMISSIONS.IOS.CONTACTS] }),
  async list() {
    const all = await AddressBook.getAllWithoutPhotos();
    return all.map(toDeviceContact).filter(({ addresses }) => addresses.length > 0);
  },
};
