import { browserSessionPersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { createApp } from '@/app/createApp';
import { createFirebaseClients } from '@/services/firebase/createFirebaseClients';
import { createFakeDevice, type FakeDevice } from '../../test/fakes/device/createFakeDevice';
import { connectToEmulators, DEVELOPMENT_APP_CONFIG as config } from '../connectToEmulators';
import { createPreviewPdfView } from './createPreviewPdfView';

declare global {
  interface Window {
    /** Lets the screenshot scenes put the preview in a state. */
    dastakPreview: { device: FakeDevice; setConnected: (isConnected: boolean) => Promise<void> };
  }
}

/** The URL fragment may hold `customToken` to sign in and `language` as the phone's language. */
async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.hash.slice(1));
  const device = createFakeDevice(parameters.get('language') === 'hi' ? 'hi' : 'en');
  device.links.open = (url) => Promise.resolve(void window.open(url));
  device.sharing.shareFile = ({ fileName, mimeType, base64 }) => {
    Object.assign(document.createElement('a'), {
      href: `data:${mimeType};base64,${base64}`,
      download: fileName,
    }).click();
    return Promise.resolve();
  };
  device.vault.PdfView = createPreviewPdfView(device.vault.PdfView);
  const firebase = connectToEmulators(createFirebaseClients(config, browserSessionPersistence));

  window.dastakPreview = {
    device,
    async setConnected(isConnected) {
      await (isConnected ? enableNetwork : disableNetwork)(firebase.firestore);
      device.network.setConnected(isConnected);
    },
  };

  // The large-text screenshots add a style sheet; react-native-web always reports a scale of 1.
  Dimensions.addEventListener('change', ({ window: size }) => {
    size.fontScale = document.adoptedStyleSheets.length > 0 ? 2 : 1;
  });

  document.fonts.add(await new FontFace('MaterialDesignIcons', 'url(/icons.ttf)').load());
  const customToken = parameters.get('customToken');
  if (customToken) await signInWithCustomToken(firebase.auth, customToken);
  const App = createApp({ config, device, firebase });
  createRoot(document.querySelector('#root') ?? document.body).render(<App />);
}

void startPreview();
