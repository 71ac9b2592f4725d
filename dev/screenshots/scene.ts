import type { Language } from '@dastak/domain/language';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { Dependencies } from '../../functions/src/dependencies';
import { CONSOLE_URL } from '../addresses';
import type { SeededOwner } from '../demo/seedOwner';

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

export function waitForText({ page }: SceneContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function setConnected({ page }: SceneContext, isConnected: boolean): Promise<void> {
  await page.evaluate(`dastakPreview.setConnected(${isConnected})`);
}
