import type { Language } from '@dastak/domain/language';
import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { NotificationPermissionStatus } from '@/services/device/notification/NotificationDevice';
import type { Dependencies } from '../../functions/src/dependencies';
import { findLatestCode } from '../../test/support/oneTimeCodes';
import { CONSOLE_URL } from '../addresses';
import { requestConsole } from '../console/consoleClient';
import type { SeededOwner } from '../demo/seedOwner';
import type { SentMessage } from '../fakes/fakeServices';

export interface SceneContext {
  page: Page;
  language: Language;
  t: TFunction;
  dependencies: Dependencies;
  /** Records the page's current state, in every variant, as the sheet `<scene>-<stateName>`. */
  capture: (stateName: string) => Promise<void>;
}

/** A file in `scenes/` exports one by default. It runs once per language. */
export type Scene = (context: SceneContext) => Promise<void>;

/** Opens the preview, signed in as `owner` if one is given. */
export async function openPreview(
  { page, language, dependencies }: SceneContext,
  owner?: SeededOwner,
): Promise<void> {
  const customToken = owner ? await dependencies.auth.createCustomToken(owner.ownerId) : '';
  await page.goto('about:blank');
  await page.goto(
    `${CONSOLE_URL}/preview#${new URLSearchParams({ language, customToken }).toString()}`,
  );
}

/** Clicks the last visible control whose accessible name contains `name`. */
export function clickControl(
  { page }: SceneContext,
  name: string,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  return page.getByRole(role, { name }).last().click();
}

/** For a `name` that is part of another button's name. */
export function clickExactButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function waitForText({ page }: SceneContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the notice that contains `text` has cleared, which keeps it out of the next states. */
export function waitForNoticeEnd({ page }: SceneContext, text: string): Promise<void> {
  return page.getByRole('alert').filter({ hasText: text }).waitFor({ state: 'detached' });
}

export async function setConnected({ page }: SceneContext, isConnected: boolean): Promise<void> {
  await page.evaluate(`dastakPreview.setConnected(${isConnected})`);
}

/** Scrolls the last visible element whose text is `text` to the top. */
export async function scrollToText({ page }: SceneContext, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView());
}

function getCodeField({ page, t }: SceneContext): Locator {
  return page.getByRole('textbox', { name: t('common.codeLabel') });
}

export function enterCode(context: SceneContext, code: string): Promise<void> {
  return getCodeField(context).fill(code);
}

/** Waits for the code form, then enters the code from the latest SMS to the owner. */
export async function enterLatestCode(
  context: SceneContext,
  { phone }: SeededOwner,
): Promise<void> {
  await getCodeField(context).waitFor({ state: 'attached' });
  const messages = await requestConsole<SentMessage[]>('GET', 'messages');
  await enterCode(context, findLatestCode(messages.filter(({ to }) => to === phone)));
}

export async function setNotificationPermission(
  { page }: SceneContext,
  status: NotificationPermissionStatus,
): Promise<void> {
  await page.evaluate(
    `dastakPreview.device.notifications.permissionStore.setState({ status: '${status}' })`,
  );
}
