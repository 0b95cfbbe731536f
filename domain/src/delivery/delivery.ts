import type { Address } from '../people/person';
import type { MessageKind } from './messageKind';

/** Why a message didn't arrive. Each is a key in the app's `deliveryErrors` catalogue. */
export type DeliveryError =
  /** The mail server or gateway doesn't know that address or number. */
  | 'rejected'
  /** The mail server could not be reached, or kept putting it off. */
  | 'unavailable'
  /** The person has asked to hear no more from this sender. */
  | 'stopped'
  | 'senderLimit'
  | 'addressLimit'
  | 'textLimit';

/**
 * With no gateway, a text is `unsent` until it is `shared` from the creator's own phone.
 * News of a change is only `offered` to them to pass on.
 */
export type DeliveryState = 'queued' | 'sent' | 'failed' | 'unsent' | 'shared' | 'offered';

/** One message about one task to one person. The task's `delivery` mark holds the latest's id. */
export interface Delivery extends Address {
  id: string;
  taskId: string;
  /** The only one who may read it. Null where the address is not the creator's to see. */
  creatorId: string | null;
  kind: MessageKind;
  state: DeliveryState;
  error: DeliveryError | null;
  createdAt: number;
}
