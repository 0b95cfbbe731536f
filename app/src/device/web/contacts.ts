import type { Contacts } from '../ports';

type Field = 'name' | 'email' | 'tel';

declare global {
  interface Navigator {
    /** The Contact Picker API, which only some phone browsers have. */
    contacts?: { select(fields: Field[]): Promise<Record<Field, string[]>[]> };
  }
}

export function contactPicker(): Contacts | null {
  const { contacts } = navigator;
  if (!contacts) return null;
  return {
    kind: 'picker',
    async pick() {
      const [picked] = await contacts.select(['name', 'email', 'tel']);
      if (!picked) return null;
      const addresses = [...picked.email, ...picked.tel].map(value => ({ label: '', value }));
      return { id: 'picked', name: picked.name[0] ?? '', addresses };
    },
  };
}
