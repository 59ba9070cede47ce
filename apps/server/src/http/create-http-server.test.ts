import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../logger';
import { createHttpServer, DRAIN_TIMEOUT_MS } from './create-http-server';

/** Below Fastify's keep-alive timeout of 72 s, which would end the connection too. */
const TEST_OPTIONS = { timeout: 60_000 };
const CHUNKED_BODY_TERMINATOR = '\r\n0\r\n\r\n';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** Starts closing a server while it streams `body` on a keep-alive connection. */
async function closeServerDuringResponse() {
  const body = new PassThrough();
  body.write('first chunk');
  const server = createHttpServer({ settings: { TRUSTED_PROXIES: [] }, logger: createLogger('silent') });
  server.get('/', (_request, reply) => reply.send(body));
  const { hostname, port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));

  const socket = connect(Number(port), hostname);
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(socket, 'readable');

  const receivedText = text(socket);
  const closing = server.close();
  while (server.server.listening) await setImmediate();
  return { body, readTextAfterClose: () => closing.then(() => receivedText) };
}

test('a closing server completes a response and then ends its connection', TEST_OPTIONS, async () => {
  const { body, readTextAfterClose } = await closeServerDuringResponse();

  body.end('last chunk');

  expect(await readTextAfterClose()).toContain(`last chunk${CHUNKED_BODY_TERMINATOR}`);
});

test('a closing server aborts a stalled response after the drain timeout', TEST_OPTIONS, async () => {
  const { readTextAfterClose } = await closeServerDuringResponse();

  vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);

  expect(await readTextAfterClose()).not.toContain(CHUNKED_BODY_TERMINATOR);
});
