import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './setup-error';

/** `variableName` is the environment variable that selects `port`. */
export async function assertPortAvailable(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') {
      throw new SetupError(
        `Port ${port} is in use: stop the program that uses it, or set ${variableName} to a free port.`,
      );
    }
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${code}): set HOST to an address of this computer and ${variableName} to a port above 1023.`,
    );
  }
  await once(server.close(), 'close');
}
