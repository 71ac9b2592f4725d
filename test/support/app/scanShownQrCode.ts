import { screen } from '@testing-library/react-native';
import type * as BrowserModule from '../../../dev/stack/launchBrowser';
import type * as DecoderModule from '../decodeQrCodes';
import { requireInNode } from './server';

const { launchBrowser, PHONE_USER_AGENT } = requireInNode<typeof BrowserModule>(
  'dev/stack/launchBrowser.ts',
);
const { decodeQrCodes } = requireInNode<typeof DecoderModule>('test/support/decodeQrCodes.ts');

/** Draws the path that the app handed to the native SVG view, decodes it, and opens its URL in Chromium. */
export async function scanShownQrCode() {
  const qrCode = await screen.findByLabelText(/^QR code of tag/);
  const { d, strokeWidth } = qrCode.find((node) => String(node.type) === 'RNSVGPath').props;
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ userAgent: PHONE_USER_AGENT });
    await page.setContent(
      `<svg width="600" height="600" viewBox="-50 -50 300 300"><path d="${d}" stroke="black" stroke-width="${strokeWidth}"/></svg>`,
    );
    const [url] = await decodeQrCodes(await page.screenshot());
    await page.goto(url!);
    return {
      html: await page.content(),
      text: await page.innerText('body'),
      heading: await page.innerText('h1'),
    };
  } finally {
    await browser.close();
  }
}
