import { fileURLToPath } from 'node:url';
import { StartupError } from '@homebaker/server';
import type { FastifyInstance } from 'fastify';

/** Beside the bundled command. */
export const WEB_FOLDER = fileURLToPath(new URL('./web', import.meta.url));

export function portFrom(text = '3000'): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new StartupError('PORT must be a number from 1 to 65535.');
  }
  return port;
}

export async function listen(http: FastifyInstance, host: string, port: number): Promise<void> {
  await http.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(`Port ${port} is already in use. Set PORT to a free one.`)
      : error;
  });
}

export function onStopSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
