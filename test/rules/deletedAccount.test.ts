import { COLLECTION_NAMES } from '@dastak/domain/account/inventory';
import { doc, setDoc } from 'firebase/firestore';
import { closeAccount } from '../../functions/src/account/accountDeletions';
import { createRulesEnvironment, isAllowed, NO_ACCESS } from './rulesEnvironment';

const { server, state, getSample, copyPlainFields, probeAccess } = createRulesEnvironment();

describe('with a token that outlives its account, before the purge', () => {
  beforeAll(() => closeAccount(server.dependencies, state.ownerId));

  test.each(COLLECTION_NAMES.filter((name) => name !== 'owners'))('%s is closed', async (name) => {
    expect(await probeAccess(name, 'the owner')).toEqual(NO_ACCESS);
  });

  test('the owner document cannot be created again', async () => {
    const reference = doc(state.clients['the owner'], getSample('owners').path);
    expect(await isAllowed(setDoc(reference, copyPlainFields('owners')))).toBe(false);
  });
});
