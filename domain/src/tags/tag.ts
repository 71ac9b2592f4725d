import { z } from 'zod';
import type { LocalizedText } from '../language';
import { createLineSchema } from '../text';
import { vehicleNumberSchema } from './vehicleNumber';

export const MAX_LABEL_LENGTH = 40;
export const MAX_TAG_COUNT = 500;
export const TAG_CATEGORIES = ['car', 'luggage', 'pet', 'keys', 'home', 'other'] as const;
export type TagCategory = (typeof TAG_CATEGORIES)[number];

export const CATEGORY_NAMES: Record<TagCategory, LocalizedText> = {
  car: { en: 'Car', hi: 'गाड़ी' },
  luggage: { en: 'Luggage', hi: 'सामान' },
  pet: { en: 'Pet', hi: 'पालतू' },
  keys: { en: 'Keys', hi: 'चाबी' },
  home: { en: 'Home', hi: 'घर' },
  other: { en: 'Other', hi: 'अन्य' },
};

/** The line above a tag's QR code, on screen and in print. */
export const SCAN_PROMPT: LocalizedText = {
  en: 'Scan to contact the owner',
  hi: 'मालिक से संपर्क के लिए स्कैन करें',
};

/** `owners/{ownerId}/tags/{tagId}`. */
export interface Tag<Time = number> {
  ownerId: string;
  code: string;
  kind: 'sticker' | 'etag';
  label: string;
  category: TagCategory;
  vehicleNumber: string | null;
  status: 'active' | 'suspended';
  allowMessage: boolean;
  allowCall: boolean;
  createdAt: Time;
  lastScanAt: Time | null;
}

export type TagDetails = Pick<Tag, 'label' | 'category' | 'vehicleNumber'>;
export type TagChanges = Partial<TagDetails & Pick<Tag, 'status' | 'allowMessage' | 'allowCall'>>;

export const tagDetailsSchema = z.object({
  label: createLineSchema(MAX_LABEL_LENGTH),
  category: z.enum(TAG_CATEGORIES),
  vehicleNumber: vehicleNumberSchema.default(''),
});
export type TagDetailsInput = z.output<typeof tagDetailsSchema>;

/** The stored form of validated input: only a car has a vehicle number. */
export function buildTagDetails({ label, category, vehicleNumber }: TagDetailsInput): TagDetails {
  const hasVehicleNumber = category === 'car' && vehicleNumber !== '';
  return { label, category, vehicleNumber: hasVehicleNumber ? vehicleNumber : null };
}
