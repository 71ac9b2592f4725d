import { requestConsole } from '../../console/consoleClient';
import { FINDER_STATES, openFinderState, type FinderStateContext } from '../finderStates';
import type { SceneContext } from '../scene';

async function rejectCalls(): Promise<void> {
  await requestConsole('PUT', 'faults/calls', { fault: 'reject' });
}

/** The states that only the scan page's script reaches. */
async function captureLocationStates(context: FinderStateContext & SceneContext): Promise<void> {
  const { page, capture } = context;
  await openFinderState(context, 'active');
  await page.check('[name=shareLocation]');
  await page.waitForSelector('#noLocation');
  await capture('location-unavailable');
  await page.fill('#message', 'A tow truck is here. '.repeat(25));
  await capture('message-too-long');
  await page.fill('#message', 'Gate 2\nA tow truck is here');
  await page.click('form button:not([name])');
  await page.waitForSelector('#sent');
  await capture('sent-without-location');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 12.97, longitude: 77.59 });
  await openFinderState(context, 'active');
  await page.check('[name=shareLocation]');
  await page.click('[value=moveVehicle]');
  await page.waitForSelector('#sent');
  await capture('sent-with-location');
}

export default async function captureFinder(sceneContext: SceneContext): Promise<void> {
  const context = { ...sceneContext, rejectCalls };
  // Each state sets its own client address.
  await context.page.unrouteAll();
  await captureLocationStates(context);
  for (const state of FINDER_STATES) {
    await openFinderState(context, state);
    await context.capture(state);
  }
}
