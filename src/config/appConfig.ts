import { baseUrlSchema } from '@dastak/domain/tags/tagCode';
import { z } from 'zod';
import { version } from '../../package.json';

export const APP_VERSION = version;

const appConfigSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  PUBLIC_BASE_URL: baseUrlSchema,
});

export type AppConfig = z.output<typeof appConfigSchema>;

/** Reads the values that Babel inlined at build time. The error names each invalid setting. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse({
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    PUBLIC_BASE_URL: process.env.PUBLIC_BASE_URL,
  });
}
