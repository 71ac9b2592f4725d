import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '@dastak/domain/auth/oneTimeCode';
import { DomainError } from '@dastak/domain/errors';
import type { Language } from '@dastak/domain/language';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { buildExpiry, getCollection, tryWrite, type Expiry } from '../platform/firestore';
import { areSecretsEqual, computeKeyedHash } from '../platform/hashing';
import { invokeGateway } from '../platform/invokeGateway';

/** What a code proves. A code is valid for its own `purpose` and `subject` only. */
export interface CodeScope {
  /** Also the key of the SMS template. */
  purpose: 'signInCode' | 'vaultCode' | 'deletionCode';
  subject: string;
}

interface StoredCode extends Expiry {
  codeHash: string;
  attempts: number;
}

function getCodeReference(
  dependencies: Dependencies,
  { purpose, subject }: CodeScope,
): DocumentReference<StoredCode> {
  return getCollection<StoredCode>(dependencies, 'oneTimeCodes').doc(
    computeKeyedHash(dependencies, purpose, subject),
  );
}

function computeCodeHash(
  dependencies: Dependencies,
  { purpose, subject }: CodeScope,
  code: string,
): string {
  return computeKeyedHash(dependencies, purpose, subject, code);
}

/** Sends a new code, which replaces the scope's previous one. The caller applies the rate limits. */
export async function sendOneTimeCode(
  dependencies: Dependencies,
  scope: CodeScope,
  recipient: { phone: string; language: Language },
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(dependencies, scope).set({
    codeHash: computeCodeHash(dependencies, scope, code),
    attempts: 0,
    ...buildExpiry(dependencies.clock.now() + CODE_LIFETIME_MS),
  });
  const result = await invokeGateway(dependencies, 'sendSms', () =>
    dependencies.telephony.sendSms(recipient.phone, {
      templateKey: scope.purpose,
      language: recipient.language,
      parameter: code,
    }),
  );
  if (result !== 'accepted') throw new DomainError('gatewayUnavailable');
}

/**
 * Uses up the scope's code, or throws `codeExpired`, `codeLocked` or `codeIncorrect`. A guess is
 * answered only after its write succeeded on the version that it read, so the attempt limit is
 * exact under concurrency. The loop ends because a code accepts at most 5 such writes.
 */
export async function consumeOneTimeCode(
  dependencies: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const reference = getCodeReference(dependencies, scope);
  for (;;) {
    const snapshot = await reference.get();
    const storedCode = snapshot.data();
    if (!storedCode || storedCode.expiresAt.toMillis() <= dependencies.clock.now()) {
      throw new DomainError('codeExpired');
    }
    if (storedCode.attempts >= MAX_CODE_ATTEMPTS) throw new DomainError('codeLocked');

    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (areSecretsEqual(computeCodeHash(dependencies, scope, code), storedCode.codeHash)) {
      if (await tryWrite(reference.delete(precondition))) return;
    } else if (
      await tryWrite(reference.update({ attempts: storedCode.attempts + 1 }, precondition))
    ) {
      const remainingAttempts = MAX_CODE_ATTEMPTS - storedCode.attempts - 1;
      throw remainingAttempts > 0
        ? new DomainError('codeIncorrect', { remainingAttempts })
        : new DomainError('codeLocked');
    }
  }
}
