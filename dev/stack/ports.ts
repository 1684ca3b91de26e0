import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { StartError } from '@handfast/server/settings';

async function tryPort(port: number, host?: string): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const bound = (probe.address() as AddressInfo).port;
  await once(probe.close(), 'close');
  return bound;
}

export function findFreePort(): Promise<number> {
  return tryPort(0, '127.0.0.1');
}

/** Returns the port in the environment variable `setting`, or `defaultPort`. Throws if it is in use. */
export async function requireFreePort(setting: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[setting] || defaultPort);
  try {
    await tryPort(port);
    return await tryPort(port, '127.0.0.1');
  } catch {
    throw new StartError(
      `Port ${port} is taken. Stop the program that uses it, or set ${setting} to a free port.`,
    );
  }
}
