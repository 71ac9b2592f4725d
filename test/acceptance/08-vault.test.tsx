import { verifyVaultCodeContract } from '@dastak/domain/vault/contracts';
import { screen } from '@testing-library/react-native';
import { callFunction } from '@/services/firebase/callFunction';
import { DEVELOPMENT_APP_CONFIG as config } from '../../dev/connectToEmulators';
import samplePhoto from '../fakes/device/samplePhoto.json';
import { enterText, press } from '../support/app/renderApp';
import { getLatestCode } from '../support/app/server';
import { enterLatestCode } from '../support/app/signIn';
import { renderDocumentDetail } from '../support/app/vault';
import { getIncorrectCode } from '../support/oneTimeCodes';

/** Opens a document and enters five incorrect codes. `code` is the correct one. */
async function exhaustAttempts() {
  const app = await renderDocumentDetail();
  await press('Open');
  await screen.findByLabelText('6-digit code');
  const code = await getLatestCode(app.owner.phone);
  for (const remainingAttempts of [4, 3, 2, 1]) {
    await enterText('6-digit code', getIncorrectCode(code));
    await screen.findByText(`That code is not right. Tries left: ${remainingAttempts}.`);
  }
  await enterText('6-digit code', getIncorrectCode(code));
  await screen.findByText('Too many wrong codes');
  return { ...app, code };
}

test('check 8: opening a PUC document requires a code, and the right code shows it', async () => {
  const { owner } = await renderDocumentDetail();

  await press('Open');
  await screen.findByLabelText('6-digit code');
  expect(screen.queryByRole('img', { name: 'PUC certificate' })).toBeNull();
  await enterLatestCode(owner);

  expect(await screen.findByRole('img', { name: 'PUC certificate' })).toHaveProp('source', {
    uri: `data:image/png;base64,${samplePhoto.base64}`,
  });
});

test('check 8: five wrong codes lock the unlock, also for the right code', async () => {
  const { docId, code, device, firebase } = await exhaustAttempts();

  await expect(
    callFunction({ config, device, firebase }, verifyVaultCodeContract, { docId, code }),
  ).rejects.toMatchObject({ code: 'codeLocked' });
});

test('check 8: after the lock, a new code shows the document', async () => {
  const { owner } = await exhaustAttempts();

  await press('Send a new code');
  await enterLatestCode(owner);

  expect(await screen.findByRole('img', { name: 'PUC certificate' })).toBeOnTheScreen();
});
