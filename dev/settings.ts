import { parseSettings } from '../functions/src/settings';
import { FUNCTIONS_URL } from './addresses';

/** Valid settings whose secrets protect nothing. */
export const DEVELOPMENT_ENVIRONMENT = {
  HASH_SECRET: 'development-hash-secret-development',
  CALL_WEBHOOK_SECRET: 'development-call-webhook-secret-development',
  VAULT_KEYS: `1:${Buffer.alloc(32, 'development').toString('base64')}`,
  SMTP_URL: 'smtp://127.0.0.1:2525',
  WHATSAPP_ACCESS_TOKEN: 'development-access-token',
  WHATSAPP_APP_SECRET: 'development-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'development-verify-token',
  PUBLIC_BASE_URL: FUNCTIONS_URL,
  TRUSTED_PROXY_COUNT: '0',
  GRIEVANCE_CONTACT: 'privacy@dastak.example',
  PROXY_NUMBERS: Array.from(
    { length: 10 },
    (_, index) => `+9180400000${String(index + 1).padStart(2, '0')}`,
  ).join(),
  SMS_SENDER_ADDRESS: 'sms@dastak.example',
  SMS_GATEWAY_DOMAIN: 'sms.dastak.example',
  WHATSAPP_API_URL: 'http://127.0.0.1:4101/v23.0',
  WHATSAPP_PHONE_NUMBER_ID: '1000',
  UPI_PAYEE_ADDRESS: 'dastak@example',
  UPI_PAYEE_NAME: 'Dastak Tags',
};

export const DEVELOPMENT_SETTINGS = parseSettings(DEVELOPMENT_ENVIRONMENT);
