import { setGlobalOptions } from 'firebase-functions/options';
import { onInit } from 'firebase-functions/core';
import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './createProductionDependencies';
import type { Dependencies } from './dependencies';
import { SECRET_NAMES } from './settings';

setGlobalOptions({ secrets: SECRET_NAMES });

// Secrets do not exist while the CLI discovers the functions, so settings are read in `onInit`,
// which runs once in each instance before its first request.
let dependencies: Dependencies;
onInit(() => {
  dependencies = createProductionDependencies(process.env);
});

export const functions = createFunctions(() => dependencies);
