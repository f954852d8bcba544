import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below those that the system hands out, one of which could go to another socket before our server starts.
const FIRST_PORT = 20_000;
const PORTS = 12_000;

let turn = randomInt(PORTS);

/** Never the same one twice running, so several can be chosen before any is used. */
export async function freePort(): Promise<number> {
  const port = FIRST_PORT + (turn++ % PORTS);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}
