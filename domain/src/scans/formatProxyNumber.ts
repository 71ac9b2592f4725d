import { parsePhoneNumberWithError } from 'libphonenumber-js/min';

/** `+918040000001` becomes `080 4000 0001`, as it is dialled in India. */
export function formatProxyNumber(proxyNumber: string): string {
  return parsePhoneNumberWithError(proxyNumber).formatNational();
}
