import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createNativeDownloads } from './nativeDownloads';

// expo/fetch needs native code, so Node's implementation of the same standard stands in.
const downloads = createNativeDownloads(nodeFetch);
const FIRST_CHUNK = 'BEGIN:VCALENDAR';

let server;

function buildRequest(overrides) {
  return {
    url: `http://127.0.0.1:${server.address().port}/feed.ics`,
    entityTag: null,
    maxByteCount: 1000,
    abortSignal: new AbortController().signal,
    ...overrides,
  };
}

function downloadFromServer(handleRequest, overrides) {
  server.on('request', handleRequest);
  return downloads.downloadText(buildRequest(overrides));
}

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('returns the text with its entity tag', async () => {
  const result = await downloadFromServer((request, response) =>
    response.writeHead(200, { ETag: '"1"' }).end('Économie'),
  );

  expect(result).toEqual({ status: 200, location: null, entityTag: '"1"', text: 'Économie' });
});

it('decodes a character that two chunks share', async () => {
  const result = await downloadFromServer((request, response) => {
    response.write(Buffer.from([0xc3]));
    setTimeout(() => response.end(Buffer.from([0xa9])), 20);
  });

  expect(result.text).toBe('é');
});

it('sends the entity tag as If-None-Match', async () => {
  const result = await downloadFromServer(
    ({ headers }, response) =>
      response.writeHead(headers['if-none-match'] === '"1"' ? 304 : 200).end(),
    { entityTag: '"1"' },
  );

  expect(result.status).toBe(304);
});

it('asks caches to revalidate the response', async () => {
  const result = await downloadFromServer(({ headers }, response) =>
    response.end(headers['cache-control']),
  );

  expect(result.text).toBe('max-age=0');
});

it('returns a redirect without following it', async () => {
  const result = await downloadFromServer((request, response) =>
    response.writeHead(302, { Location: '/moved.ics' }).end(),
  );

  expect(result).toMatchObject({ status: 302, location: '/moved.ics' });
});

it('limits the decompressed size', async () => {
  const result = await downloadFromServer((request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('a'.repeat(1001))),
  );

  expect(result).toEqual({ failure: 'tooLarge' });
});

it('closes the connection of an oversized body', async () => {
  let closePromise;

  await downloadFromServer((request, response) => {
    closePromise = once(response, 'close');
    response.write('a'.repeat(1001));
  });

  await expect(closePromise).resolves.toHaveLength(0);
});

it('reports a timeout in mid-body', async () => {
  const controller = new AbortController();

  const result = await downloadFromServer(
    (request, response) => response.write(FIRST_CHUNK, () => controller.abort()),
    { abortSignal: controller.signal },
  );

  expect(result).toEqual({ failure: 'timeout' });
});

it('reports a timeout when fetch ignores its signal', async () => {
  const controller = new AbortController();
  const stalledDownloads = createNativeDownloads(() => new Promise(() => {}));
  const download = stalledDownloads.downloadText(buildRequest({ abortSignal: controller.signal }));

  controller.abort();

  expect(await download).toEqual({ failure: 'timeout' });
});

it('reports a connection that ends in mid-body', async () => {
  const result = await downloadFromServer(({ socket }, response) =>
    response.write(FIRST_CHUNK, () => socket.end()),
  );

  expect(result).toEqual({ failure: 'truncated' });
});

it('reports a connection that ends without a response', async () => {
  const result = await downloadFromServer(({ socket }) => socket.destroy());

  expect(result).toEqual({ failure: 'unreachable' });
});
