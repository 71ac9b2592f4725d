import { FIRESTORE_PORT } from '../../addresses';
import { seedOwner } from '../../demo/seedOwner';
import { openPreview, waitForText, type SceneContext } from '../scene';

/** The loading and failed states that every list shares. */
export default async function captureUnreachableServer(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  await page.route(
    ({ port }) => port === String(FIRESTORE_PORT),
    (route) => route.abort(),
  );
  await openPreview(context, await seedOwner(dependencies, { language }));
  await page.getByRole('progressbar').waitFor();
  await capture('loading');
  await waitForText(context, t('common.loadFailedTitle'));
  await capture('failed');
}
