import type { Dependencies } from '../dependencies';

/** An expired access token, a payment problem and a spam restriction. */
const ACCOUNT_ERROR_CODES = [190, 131042, 131048];

function isTemplateError(errorCode: number): boolean {
  return errorCode >= 132000 && errorCode <= 132018;
}

/** An error that affects every owner until the operator acts is logged with severity ERROR. */
export function logWhatsAppError({ logger }: Dependencies, errorCode: number): void {
  if (ACCOUNT_ERROR_CODES.includes(errorCode) || isTemplateError(errorCode))
    logger.error('WhatsApp requires operator action', { errorCode });
  else logger.warn('WhatsApp did not deliver a message', { errorCode });
}
