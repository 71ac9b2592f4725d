import type { Language } from '@dastak/domain/language';
import { REPLY_LINK_LIFETIME_MS } from '@dastak/domain/scans/scanEvent';
import type { Page } from 'playwright-core';
import type { Dependencies } from '../../functions/src/dependencies';
import { encryptLink } from '../../functions/src/finder/linkTokens';
import type { StoredTag } from '../../functions/src/tags/tags';
import { generateClientAddress } from '../../test/support/clientAddress';
import { createFinderFixtures } from '../../test/support/finderFixtures';
import { generatePhone, getTimeBefore, type SeededTag } from '../demo/seedOwner';

export interface FinderStateContext {
  page: Page;
  language: Language;
  dependencies: Dependencies;
  rejectCalls: () => Promise<void> | void;
}

interface FinderSession extends FinderStateContext, ReturnType<typeof createFinderFixtures> {
  clientAddress: string;
}

async function openPath(
  { page, language, dependencies }: FinderSession,
  path: string,
): Promise<void> {
  await page.goto(`${dependencies.settings.PUBLIC_BASE_URL}/${path}?lang=${language}`);
}

async function openTag(session: FinderSession, overrides?: Partial<StoredTag>): Promise<SeededTag> {
  const tag = await session.seedOwnedTag(overrides);
  await openPath(session, `scanTag/${tag.code}`);
  return tag;
}

async function clickAndLoad({ page }: FinderSession, selector: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).first().click()]);
}

async function submitField(
  session: FinderSession,
  fieldSelector: string,
  value: string,
): Promise<void> {
  await session.page.fill(fieldSelector, value);
  await clickAndLoad(session, 'form button:not([name])');
}

async function sendPreset(session: FinderSession): Promise<SeededTag> {
  const tag = await openTag(session);
  await clickAndLoad(session, '[value=lightsOn]');
  return tag;
}

async function refreshReply({ page }: FinderSession): Promise<void> {
  await page.goto(new URL((await page.getAttribute('#refresh', 'href')) ?? '', page.url()).href);
}

async function openPhoneEntry(session: FinderSession): Promise<void> {
  await openTag(session);
  await clickAndLoad(session, 'a[href*=requestCall]');
}

async function submitPhone(session: FinderSession, phone: string): Promise<void> {
  await openPhoneEntry(session);
  await submitField(session, '#phone', phone);
}

/** Each brings the browser to one state, and none needs the page's script. */
const STATE_STEPS = {
  active: (session) => openTag(session),
  'long-label': (session) =>
    openTag(session, { category: 'pet', label: 'पूर्ति का Labrador with the red collar, Bruno' }),
  'calls-off': (session) =>
    openTag(session, { category: 'home', label: 'Flat 402', allowCall: false }),
  'messages-off': (session) =>
    openTag(session, { category: 'keys', label: 'Office keys', allowMessage: false }),
  'both-off': (session) =>
    openTag(session, {
      category: 'luggage',
      label: 'Blue suitcase',
      allowMessage: false,
      allowCall: false,
    }),
  suspended: (session) => openTag(session, { status: 'suspended' }),
  unknown: async (session) =>
    openPath(session, `scanTag/${await session.seedTagCode({ state: 'retired', ownerId: null })}`),
  unlinked: async (session) =>
    openPath(session, `scanTag/${await session.seedTagCode({ state: 'unclaimed' })}`),
  'code-entry': (session) => openPath(session, 'scanTag'),
  'code-invalid': async (session) => {
    await openPath(session, 'scanTag');
    await submitField(session, '#code', '7KQ4 M2');
  },
  'code-limit': async (session) => {
    const finder = session.createFinder({ clientAddress: session.clientAddress });
    let status = 404;
    while (status === 404) ({ status } = await finder.openScanPage('00000000'));
    await openPath(session, 'scanTag/00000000');
  },
  'message-invalid': async (session) => {
    await openTag(session);
    await submitField(session, '#message', ' ');
  },
  'message-limit': async (session) => {
    const { code } = await openTag(session);
    const finder = session.createFinder({ clientAddress: session.clientAddress });
    for (let index = 0; index < 5; index++)
      await finder.postForm('sendMessage', { code, message: 'Hello' });
    await submitField(session, '#message', 'You are blocking gate 2');
  },
  'body-too-large': async (session) => {
    const { page } = session;
    await openTag(session);
    await page.fill('#message', 'क'.repeat(2000));
    // `submit()` skips the script's length check, as a browser without JavaScript does.
    await Promise.all([page.waitForEvent('load'), page.evaluate('document.forms[0].submit()')]);
  },
  sent: sendPreset,
  replied: async (session) => {
    await session.updateLatestEvent(await sendPreset(session), { replyKey: 'fiveMinutes' });
    await refreshReply(session);
  },
  'reply-expired': async (session) => {
    const at = getTimeBefore(session.dependencies, REPLY_LINK_LIFETIME_MS);
    await session.updateLatestEvent(await sendPreset(session), { at });
    await refreshReply(session);
  },
  'link-invalid': (session) => openPath(session, 'showReply/truncated'),
  'phone-entry': openPhoneEntry,
  'phone-invalid': (session) => submitPhone(session, '+91 91234567801'),
  'call-number': (session) => submitPhone(session, generatePhone()),
  'number-expired': async (session) => {
    const { code: tagCode } = await session.seedOwnedTag();
    const link = { tagCode, proxyNumber: '+918040000001', lastDigits: '21', expiresAtMs: 0 };
    await openPath(
      session,
      `showCallNumber/${encryptLink(session.dependencies, 'callLink', link)}`,
    );
  },
  failure: async (session) => {
    // An empty document id makes the Firestore client throw.
    await openPath(
      session,
      `scanTag/${await session.seedTagCode({ state: 'linked', ownerId: '', tagId: '' })}`,
    );
  },
  // Last, because the fault lasts until the scene ends.
  'calls-unavailable': async (session) => {
    await session.rejectCalls();
    await submitPhone(session, generatePhone());
  },
} satisfies Record<string, (session: FinderSession) => Promise<unknown>>;

export type FinderState = keyof typeof STATE_STEPS;
export const FINDER_STATES = Object.keys(STATE_STEPS) as FinderState[];

/** Opens `state` from a new address, with data of its own. The screenshots and the tests share it. */
export async function openFinderState(
  context: FinderStateContext,
  state: FinderState,
): Promise<void> {
  const clientAddress = generateClientAddress();
  await context.page.setExtraHTTPHeaders({ 'x-forwarded-for': clientAddress });
  await STATE_STEPS[state]({
    ...context,
    ...createFinderFixtures(context.dependencies),
    clientAddress,
  });
}
