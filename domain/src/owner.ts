import type { Language } from './language';
import { createOptionalLineSchema } from './text';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = createOptionalLineSchema(MAX_DISPLAY_NAME_LENGTH);

/**
 * `owners/{ownerId}`. In every entity, `Time` is a Firestore `Timestamp` on the server and epoch
 * milliseconds in the app.
 */
export interface Owner<Time = number> {
  /** The full number is in `ownerPhones/{ownerId}`, which no client can read. */
  maskedPhone: string;
  displayName: string | null;
  language: Language;
  pushToken: string | null;
  pushEnabled: boolean;
  whatsappOptIn: boolean;
  smsEnabled: boolean;
  createdAt: Time;
}

export type OwnerChanges = Partial<Omit<Owner, 'maskedPhone' | 'createdAt'>>;
