import { screen, waitFor } from '@testing-library/react-native';
import { createFinder } from '../support/app/finder';
import { openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

async function switchToHindi() {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner);
  await renderApp({ owner });
  await openTab('More');
  await press(/Settings/);
  await press('हिन्दी', 'radio');
  await press('वापस');
  return tag;
}

test('check 12: switching to Hindi translates every tab label', async () => {
  await switchToHindi();
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
    'टैग',
    'अलर्ट',
    'कॉल',
    'दस्तावेज़',
    'अधिक',
  ]);
});

test("check 12: switching to Hindi translates this owner's scan page", async () => {
  const tag = await switchToHindi();
  const finder = createFinder();
  await waitFor(
    async () => expect((await finder.openScanPage(tag.code)).text).toContain('कृपया गाड़ी हटाइए'),
    { interval: 500 },
  );
});
