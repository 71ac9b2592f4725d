import { resolve } from 'node:path';
import { Router } from 'express';
import { bundleForBrowser } from '../bundleForBrowser';

const ICON_FONT_PATH = resolve(
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
);

/** The console page and the preview. Scripts are bundled on request, so a reload shows an edit. */
export function createPageRouter(): Router {
  return Router()
    .get('/', (_request, response) =>
      response.sendFile('dev/console/page/index.html', { root: '.' }),
    )
    .get('/console.css', (_request, response) =>
      response.sendFile('dev/console/page/console.css', { root: '.' }),
    )
    .get('/console.js', async (_request, response) =>
      response.type('js').send(await bundleForBrowser('dev/console/page/main.tsx')),
    )
    .get('/preview', (_request, response) =>
      response.sendFile('dev/preview/index.html', { root: '.' }),
    )
    .get('/preview.js', async (_request, response) =>
      response.type('js').send(await bundleForBrowser('dev/preview/main.tsx')),
    )
    .get('/icons.ttf', (_request, response) =>
      response.sendFile(ICON_FONT_PATH, { dotfiles: 'allow' }),
    );
}
