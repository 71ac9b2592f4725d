import { createAccountFunctions } from './account/createAccountFunctions';
import { createAlertFunctions } from './alerts/createAlertFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createCallFunctions } from './calls/createCallFunctions';
import { createContactFunctions } from './contacts/createContactFunctions';
import type { GetDependencies } from './dependencies';
import { createFinderFunctions } from './finder/createFinderFunctions';
import { createOrderFunctions } from './orders/createOrderFunctions';
import type { FunctionMap } from './platform/defineFunctions';
import { createStickerFunctions } from './stickers/createStickerFunctions';
import { createTagFunctions } from './tags/createTagFunctions';
import { createVaultFunctions } from './vault/createVaultFunctions';

/** Every deployed function, by name. */
export function createFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    ...createAuthFunctions(getDependencies),
    ...createTagFunctions(getDependencies),
    ...createStickerFunctions(getDependencies),
    ...createFinderFunctions(getDependencies),
    ...createCallFunctions(getDependencies),
    ...createContactFunctions(getDependencies),
    ...createAlertFunctions(getDependencies),
    ...createVaultFunctions(getDependencies),
    ...createOrderFunctions(getDependencies),
    ...createAccountFunctions(getDependencies),
  };
}
