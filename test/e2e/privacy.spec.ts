import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from './fixtures';
import { TOUR_TIMEOUT_MS, visitEveryScreen } from './tour/tour';

/** The page, its scripts and its assets. A phone build contains these and does not request them. */
const BUNDLE_PATH_PATTERN = /^\/($|_expo\/|assets\/|favicon\.ico$)/;

/** Returns the requests in the table of docs/privacy.md, such as `GET /weather?lat&lon`. */
function readDocumentedRequests() {
  const markdown = readFileSync(join(__dirname, '../../docs/privacy.md'), 'utf8');
  return [...markdown.matchAll(/^\|.*`(GET [^`]+)`/gm)].map((match) => match[1]);
}

/** Formats `request` as docs/privacy.md does: parameter names without values, and the origin only if it is foreign. */
function formatRequest(request, baseURL) {
  const url = new URL(request.url());
  const origin = url.origin === baseURL ? '' : url.origin;
  const path = url.pathname.replace(/^\/tiles\/\w+\/\d+\/\d+\/\d+$/, '/tiles/{style}/{z}/{x}/{y}');
  const query = url.search ? `?${[...url.searchParams.keys()].join('&')}` : '';
  return `${request.method()} ${origin}${path}${query}`;
}

function isServiceRequest(request, baseURL) {
  const url = new URL(request.url());
  const isBundleFile = url.origin === baseURL && BUNDLE_PATH_PATTERN.test(url.pathname);
  return url.protocol.startsWith('http') && !isBundleFile;
}

test('a tour of the whole app makes exactly the requests that the privacy page lists', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const actualRequests = new Set();
  context.on('request', (request) => {
    if (isServiceRequest(request, baseURL)) actualRequests.add(formatRequest(request, baseURL));
  });
  page.on('websocket', (socket) => actualRequests.add(socket.url()));

  await visitEveryScreen({ app, page });

  expect([...actualRequests].sort()).toEqual(readDocumentedRequests().sort());
});
