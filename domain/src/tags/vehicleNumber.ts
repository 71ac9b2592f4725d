import { z } from 'zod';
import { failWith } from '../errors';
import { normalizeDigits } from '../text';

/** Accepts every Indian series (state, BH, vintage, defence): 4 to 12 letters and digits. */
const VEHICLE_NUMBER = /^(?=.*[A-Z])(?=.*\d)[A-Z\d]{4,12}$/;
const STATE_SERIES = /^([A-Z]{2})(\d{1,2})([A-Z]{1,3})(\d{1,4})$/;
const BHARAT_SERIES = /^(\d{2})(BH)(\d{4})([A-Z]{1,2})$/;

/** Outputs upper case without separators; an empty string means no number. */
export const vehicleNumberSchema = z
  .string()
  .overwrite((input) =>
    normalizeDigits(input)
      .toUpperCase()
      .replace(/[\s./\p{Pd}]/gu, ''),
  )
  .refine((text) => text === '' || VEHICLE_NUMBER.test(text), failWith('vehicleNumberInvalid'));

/** `KA01AB1234` becomes `KA 01 AB 1234`. Other series are returned unchanged. */
export function formatVehicleNumber(vehicleNumber: string): string {
  const groups = STATE_SERIES.exec(vehicleNumber) ?? BHARAT_SERIES.exec(vehicleNumber);
  return groups ? groups.slice(1).join(' ') : vehicleNumber;
}
