import compress from '@fastify/compress';
import { Expo } from 'expo-server-sdk';
import { fastify } from 'fastify';
import { randomUUID } from 'node:crypto';
import { Agent } from 'undici';

function createInitialState() {
  return { messages: [], requestError: undefined, ticketError: undefined, receipt: { status: 'ok' } };
}

/** Serves Expo's push API on loopback. `client` is Expo's own, with every request sent to this server. */
export async function startFakePushService() {
  const state = createInitialState();
  const server = fastify();
  await server.register(compress);

  server.post('/--/api/v2/push/send', ({ body: messages }, reply) => {
    if (state.requestError) return reply.code(400).send({ errors: [state.requestError] });
    state.messages.push(...messages);
    return reply.send({ data: messages.map(() => state.ticketError ?? { status: 'ok', id: randomUUID() }) });
  });
  server.post('/--/api/v2/push/getReceipts', ({ body }) => ({
    data: Object.fromEntries(body.ids.map((id) => [id, state.receipt])),
  }));

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const httpAgent = new Agent().compose(
    (dispatch) => (options, handler) => dispatch({ ...options, origin }, handler),
  );
  return Object.assign(state, {
    client: new Expo({ httpAgent }),
    reset: () => void Object.assign(state, createInitialState()),
    close: () => server.close(),
  });
}
