import { once } from 'node:events';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';

import { generate } from 'selfsigned';
import { Agent, fetch } from 'undici';

import { createCallbackClient } from './createCallbackClient';

const PAYLOAD = JSON.stringify({ name: 'Muñoz' });

const { cert, private: key } = generate([{ name: 'commonName', value: 'loopback' }], {
  keySize: 2048,
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const dispatcher = new Agent({ connect: { ca: cert } });
const fetchWithTrust = (url, request) => fetch(url, { ...request, dispatcher });

let requests = [];
let origin;

/** The path is the behaviour: a status, `hang`, `drop` or `endless`. */
const server = createServer({ cert, key }, async (request, response) => {
  const { method, url, headers } = request;
  requests.push({ method, url, headers, body: await text(request) });
  server.emit('received', response);
  if (url === '/hang') return;
  if (url === '/drop') return request.socket.destroy();
  if (url === '/endless') return response.writeHead(200).write('x');
  response
    .writeHead(Number(url.slice(1)), { location: `${origin}/200`, 'set-cookie': 'id=1' })
    .end();
});

function send(path, { timeoutMs = 30_000, signal = new AbortController().signal } = {}) {
  return createCallbackClient(fetchWithTrust, timeoutMs).send(origin + path, PAYLOAD, signal);
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `https://127.0.0.1:${server.address().port}`;
});
beforeEach(() => void (requests = []));
afterAll(async () => {
  await dispatcher.destroy();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

test('posts the payload as UTF-8 JSON, and returns no cookie', async () => {
  await send('/200');
  await send('/200');
  expect(requests[1]).toMatchObject({
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: PAYLOAD,
  });
  expect(requests[1].headers.cookie).toBeUndefined();
});

test.each([200, 201, 204, 400, 404, 409, 429, 500, 503])('reports status %i', async (status) => {
  expect(await send(`/${status}`)).toEqual({ kind: 'response', status });
});

test.each([301, 302, 303, 307, 308])('does not follow a %i redirect', async (status) => {
  expect(await send(`/${status}`)).toEqual({ kind: 'response', status });
  expect(requests.map(({ url }) => url)).toEqual([`/${status}`]);
});

test('a server that never answers is a timeout', async () => {
  expect(await send('/hang', { timeoutMs: 200 })).toEqual({ kind: 'timeout' });
});

test('a dropped connection is a network error', async () => {
  expect(await send('/drop')).toEqual({ kind: 'network_error' });
});

test('does not download the response body', async () => {
  const closing = once(server, 'received').then(([response]) => once(response, 'close'));
  expect(await send('/endless')).toEqual({ kind: 'response', status: 200 });
  await closing;
});

test('aborting ends a POST in flight', async () => {
  const controller = new AbortController();
  server.once('received', () => controller.abort());
  expect(await send('/hang', controller)).toEqual({ kind: 'network_error' });
});

test('an aborted signal posts nothing', async () => {
  expect(await send('/200', { signal: AbortSignal.abort() })).toEqual({ kind: 'network_error' });
  expect(requests).toEqual([]);
});

test('an untrusted certificate receives nothing', async () => {
  const outcome = await createCallbackClient(fetch).send(
    `${origin}/200`,
    PAYLOAD,
    new AbortController().signal,
  );
  expect(outcome).toEqual({ kind: 'network_error' });
  expect(requests).toEqual([]);
});
