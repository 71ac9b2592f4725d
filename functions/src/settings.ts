import { parseIndianNumber } from '@dastak/domain/phoneNumber';
import { baseUrlSchema } from '@dastak/domain/tags/tagCode';
import { z } from 'zod';

const textSchema = z.string().trim().min(1);
const keySchema = z.string().trim().min(32);
const countSchema = textSchema.regex(/^\d+$/, 'expected a whole number').transform(Number);

function splitList(list: string): string[] {
  return list.split(',').map((item) => item.trim());
}

function hasDistinctVersions(keyEntries: string[]): boolean {
  return new Set(keyEntries.map((entry) => parseInt(entry, 10))).size === keyEntries.length;
}

const proxyNumberSchema = z.string().transform((input, context) => {
  const result = parseIndianNumber(input);
  if (result.ok) return result.phone;
  context.addIssue(`expected an Indian phone number, received "${input}" (${result.errorCode})`);
  return z.NEVER;
});

const secretsSchema = z.object({
  HASH_SECRET: keySchema,
  CALL_WEBHOOK_SECRET: keySchema,
  /** Comma-separated `version:base64` entries. The highest version encrypts new files. */
  VAULT_KEYS: textSchema
    .transform(splitList)
    .pipe(
      z.array(z.string().regex(/^\d+:[A-Za-z\d+/]{43}=$/, 'expected version:base64 of 32 bytes')),
    )
    .refine(hasDistinctVersions, 'expected each version once'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  WHATSAPP_ACCESS_TOKEN: textSchema,
  WHATSAPP_APP_SECRET: textSchema,
  WHATSAPP_VERIFY_TOKEN: textSchema,
});

const settingsSchema = secretsSchema.extend({
  PUBLIC_BASE_URL: baseUrlSchema,
  TRUSTED_PROXY_COUNT: countSchema,
  GRIEVANCE_CONTACT: z.email(),
  PROXY_NUMBERS: textSchema.transform(splitList).pipe(z.array(proxyNumberSchema)),
  SMS_SENDER_ADDRESS: z.email(),
  SMS_GATEWAY_DOMAIN: z.hostname(),
  WHATSAPP_API_URL: baseUrlSchema,
  WHATSAPP_PHONE_NUMBER_ID: textSchema,
  UPI_PAYEE_ADDRESS: textSchema.regex(/^[\w.-]+@\w+$/, 'expected a UPI address such as name@bank'),
  UPI_PAYEE_NAME: textSchema,
});

export type Settings = z.output<typeof settingsSchema>;

export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Throws an error that names each missing or invalid setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined
      ? `${name} is missing`
      : `${name} is invalid: ${message}`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
