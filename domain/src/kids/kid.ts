import type { Language } from '../text/language';

/** A kid's id is also the Auth user id of the paired device, whose token names the device. */
export interface Kid {
  id: string;
  parentId: string;
  name: string;
  /** The parent's, until a device pairs and brings its own. */
  language: Language;
  timeZone: string;
  deviceId: string | null;
  pairedAt: number | null;
  /** Null while no pairing code waits to be used. */
  codeExpiresAt: number | null;
  /** All on-time stamps ever, so that a card is read without reading them. */
  onTimeStamps: number;
  createdAt: number;
}
