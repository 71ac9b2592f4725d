import type { LocalizedText } from '../language';
import type { TagCategory } from '../tags/tag';

/** Keys are stored in ScanEvents, so a key is never renamed or removed. */
export const PRESET_TEXTS = {
  moveVehicle: { en: 'Please move your vehicle', hi: 'कृपया गाड़ी हटाइए' },
  lightsOn: { en: 'Your lights are on', hi: 'गाड़ी की लाइट जल रही है' },
  windowOpen: { en: 'A window is open', hi: 'खिड़की खुली है' },
  foundBag: { en: 'I found your bag', hi: 'आपका बैग मुझे मिला है' },
  swappedBag: { en: 'I took your bag by mistake', hi: 'आपका बैग गलती से ले आया' },
  leftAtDesk: { en: 'I left it at the help desk', hi: 'हेल्प डेस्क पर जमा किया है' },
  foundPet: { en: 'Your pet is safe with me', hi: 'आपका पालतू मेरे पास है' },
  petAlone: { en: 'Your pet is out alone', hi: 'आपका पालतू अकेला घूम रहा है' },
  petHurt: { en: 'Your pet is hurt', hi: 'आपके पालतू को चोट लगी है' },
  foundKeys: { en: 'I found your keys', hi: 'आपकी चाबी मुझे मिली है' },
  keysInLock: { en: 'Your keys are in the lock', hi: 'चाबी ताले में लगी रह गई है' },
  leftWithGuard: { en: 'I left it with the guard', hi: 'गार्ड को दे दिया है' },
  atDoor: { en: 'I am at your door', hi: 'मैं आपके दरवाज़े पर हूँ' },
  delivery: { en: 'You have a delivery', hi: 'आपका पार्सल आया है' },
  homeUrgent: { en: 'Something is wrong at home', hi: 'घर पर कुछ गड़बड़ है' },
  foundItem: { en: 'I found this', hi: 'यह मुझे मिला है' },
  comeQuickly: { en: 'Please come quickly', hi: 'कृपया जल्दी आइए' },
} as const satisfies Record<string, LocalizedText>;
export type PresetKey = keyof typeof PRESET_TEXTS;

export const CATEGORY_PRESETS: Record<TagCategory, readonly PresetKey[]> = {
  car: ['moveVehicle', 'lightsOn', 'windowOpen'],
  luggage: ['foundBag', 'leftAtDesk', 'swappedBag'],
  pet: ['foundPet', 'petAlone', 'petHurt'],
  keys: ['foundKeys', 'keysInLock', 'leftWithGuard'],
  home: ['atDoor', 'delivery', 'homeUrgent'],
  other: ['foundItem', 'leftWithGuard', 'comeQuickly'],
};

export const REPLY_KEYS = ['onMyWay', 'fiveMinutes', 'callMe', 'thankYou'] as const;
export type ReplyKey = (typeof REPLY_KEYS)[number];

export const REPLY_TEXTS: Record<ReplyKey, LocalizedText> = {
  onMyWay: { en: 'On my way', hi: 'रास्ते में हूँ' },
  fiveMinutes: { en: 'I will be there in 5 minutes', hi: 'बस 5 मिनट, रास्ते में हूँ' },
  callMe: { en: 'Please call me from this page', hi: 'कृपया इसी पेज से मुझे कॉल करें' },
  thankYou: { en: 'Thank you', hi: 'धन्यवाद' },
};
