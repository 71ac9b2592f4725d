import { z } from 'zod';
import { mobileNumberSchema } from '../phoneNumber';
import { createLineSchema } from '../text';

export const MAX_CONTACT_COUNT = 3;
const MAX_CONTACT_NAME_LENGTH = 40;

/** `owners/{ownerId}/emergencyContacts/{id}`. */
export interface EmergencyContact {
  ownerId: string;
  name: string;
  /** E.164. */
  phone: string;
  /** 1 rings first. */
  priority: number;
}

export const contactNameSchema = z.object({ name: createLineSchema(MAX_CONTACT_NAME_LENGTH) });
export const newContactSchema = contactNameSchema.extend({ phone: mobileNumberSchema });

/** The ringing order. The rules cannot keep priorities distinct, so the id breaks a tie. */
export function sortContacts<Contact extends { id: string; priority: number }>(
  contacts: Contact[],
): Contact[] {
  return [...contacts].sort(
    (first, second) => first.priority - second.priority || (first.id < second.id ? -1 : 1),
  );
}
