import { screen } from '@testing-library/react-native';
import { closeApps, enterText, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed, seedSticker } from '../support/app/server';

async function submitCodeAsNewOwner(tagCode: string) {
  await renderApp({ owner: await seed.seedOwner(dependencies) });
  await press(/Link a sticker/);
  await press('Type the code');
  await enterText('Sticker code', tagCode);
  await press('Continue');
}

test('check 9: a second owner who links a claimed sticker sees "Code already in use"', async () => {
  const tagCode = await seedSticker(dependencies);
  await submitCodeAsNewOwner(tagCode);
  await enterText('Label', 'Car');
  await press('Link sticker');
  await screen.findByText('Share or print');
  await closeApps();

  await submitCodeAsNewOwner(tagCode);

  expect(await screen.findByText('Code already in use')).toBeOnTheScreen();
});
