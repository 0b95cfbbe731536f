import type { Language } from '../text/language';

/** A kid's id is also the Auth user id of the paired device, whose token names the device. */
export interface Kid {
  id: string;
  parentId: string;
  name: string;
  language: Language;
  timeZone: string;
  deviceId: string | null;
}
