// Runs inside a copy of the deployed directory: loads the functions, requests the code entry page
// and prints the result as JSON. See checkDeployment.ts.
/* global fetch, performance, console */
const { Session } = require('node:inspector');

function listLoadedUrls() {
  const urls = [];
  const session = new Session();
  session.connect();
  // Enabling the debugger reports every script parsed so far, CommonJS and ES modules alike.
  session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url));
  session.post('Debugger.enable');
  session.disconnect();
  return urls;
}

const startTime = performance.now();
const { scanTag } = require('./index.cjs');
const loadDurationMs = Math.round(performance.now() - startTime);

const server = require('express')()
  .use(scanTag)
  .listen(0, '127.0.0.1', async () => {
    const { status } = await fetch(`http://127.0.0.1:${server.address().port}/`);
    const firstResponseDurationMs = Math.round(performance.now() - startTime);
    const result = {
      status,
      loadDurationMs,
      firstResponseDurationMs,
      loadedUrls: listLoadedUrls(),
    };
    server.close().closeAllConnections();
    console.log(JSON.stringify(result));
  });
