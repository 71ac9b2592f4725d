import { FUNCTIONS_REGION } from '@dastak/domain/region';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { getCollection } from '../../functions/src/platform/firestore';
import { createDevelopmentDependencies } from './createDevelopmentDependencies';

const dependencies = createDevelopmentDependencies();

/** One Firestore read and one write: the unit of the benchmarks' ratios. */
const baseline = onRequest({ region: FUNCTIONS_REGION }, async (_request, response) => {
  const reference = getCollection(dependencies, 'rateLimits').doc('baseline');
  await reference.get();
  await reference.set({ count: dependencies.clock.now() });
  response.send('ok');
});

export const functions = { ...createFunctions(() => dependencies), baseline };
