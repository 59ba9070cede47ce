import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { assertPortAvailable } from './ports';

test('a port in use is reported with the variable that changes it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address();

  await expect(assertPortAvailable('127.0.0.1', port, 'APP_PORT')).rejects.toThrow(
    `Port ${port} is in use: stop the program that uses it, or set APP_PORT to a free port.`,
  );
});
