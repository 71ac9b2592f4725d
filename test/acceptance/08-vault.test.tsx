import { verifyVaultCodeContract } from '@dastak/domain/vault/contracts';
import { screen } from '@testing-library/react-native';
import { callFunction } from '@/services/firebase/callFunction';
import { DEVELOPMENT_APP_CONFIG as config } from '../../dev/connectToEmulators';
import samplePhoto from '../fakes/device/samplePhoto.json';
import { enterText, press } from '../support/app/renderApp';
import { getLatestCode } from '../support/app/server';
import { enterLatestCode, renderDocumentDetail } from '../support/app/vault';

async function enterFiveWrongCodes(correctCode: string) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (const remainingAttempts of [4, 3, 2, 1]) {
    await enterText('6-digit code', wrongCode);
    await screen.findByText(`That code is not right. Tries left: ${remainingAttempts}.`);
  }
  await enterText('6-digit code', wrongCode);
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

test('check 8: five wrong codes lock the unlock until a new code is sent', async () => {
  const { owner, docId, device, firebase } = await renderDocumentDetail();
  await press('Open');
  await screen.findByLabelText('6-digit code');
  const code = await getLatestCode(owner.phone);

  await enterFiveWrongCodes(code);

  expect(await screen.findByText('Too many wrong codes')).toBeOnTheScreen();
  await expect(
    callFunction({ config, device, firebase }, verifyVaultCodeContract, { docId, code }),
  ).rejects.toMatchObject({ code: 'codeLocked' });
  await press('Send a new code');
  await enterLatestCode(owner);
  expect(await screen.findByRole('img', { name: 'PUC certificate' })).toBeOnTheScreen();
});
