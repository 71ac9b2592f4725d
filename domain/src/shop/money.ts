import { normalizeDigits } from '../text';

export const PAISE_PER_RUPEE = 100;

const WHOLE_RUPEE_FORMAT = new Intl.NumberFormat('en-IN');
const FRACTIONAL_RUPEE_FORMAT = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });
/** The last digit group must have 3 digits, so that `499,50` is refused and not read as 49950. */
const RUPEE_AMOUNT =
  /^(?:₹|rs\.?|inr)?(\d{1,9}|\d{1,3}(?:,\d{2,3}){0,2},\d{3})(?:\.(\d{1,2}))?(?:\/-)?$/i;

/** `12345600` becomes `₹1,23,456`, and `19950` becomes `₹199.50`. */
export function formatPaise(amountPaise: number): string {
  const format = amountPaise % PAISE_PER_RUPEE === 0 ? WHOLE_RUPEE_FORMAT : FRACTIONAL_RUPEE_FORMAT;
  return `₹${format.format(amountPaise / PAISE_PER_RUPEE)}`;
}

/** Reads an amount as a bank statement shows it, such as `Rs. 1,234.50`. Returns paise, or null. */
export function parseRupees(input: string): number | null {
  const match = RUPEE_AMOUNT.exec(normalizeDigits(input).replace(/\s/g, ''));
  if (!match) return null;
  const [, rupees = '', paise = ''] = match;
  return Number(rupees.replace(/,/g, '')) * PAISE_PER_RUPEE + Number(paise.padEnd(2, '0'));
}
