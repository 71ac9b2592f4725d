import { Router, type RequestHandler } from 'express';
import { CONSOLE_URL, LOOPBACK_HOST } from '../../addresses';
import { bundleForBrowser } from '../bundleForBrowser';

const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

function serveFile(path: string): RequestHandler {
  return (_request, response) => response.sendFile(path, { root: '.' });
}

/** Bundles on each request, so a reload shows an edit. */
function serveBundle(entryPath: string): RequestHandler {
  return async (_request, response) => response.type('js').send(await bundleForBrowser(entryPath));
}

/** The page calls the API at `CONSOLE_URL`, which a browser refuses from the origin `localhost`. */
const redirectToConsoleOrigin: RequestHandler = (request, response, next) => {
  if (request.hostname === LOOPBACK_HOST) next();
  else response.redirect(CONSOLE_URL);
};

/** The console page and the preview. */
export function createPageRouter(): Router {
  return Router()
    .get('/', redirectToConsoleOrigin, serveFile('dev/console/page/index.html'))
    .get('/console.css', serveFile('dev/console/page/console.css'))
    .get('/console.js', serveBundle('dev/console/page/main.tsx'))
    .get('/preview', serveFile('dev/preview/index.html'))
    .get('/preview.js', serveBundle('dev/preview/main.tsx'))
    .get('/icons.ttf', serveFile(ICON_FONT_PATH));
}
