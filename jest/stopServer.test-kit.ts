import { rmSync } from 'node:fs';

export default async function stopServer() {
  await globalThis.demo.kill();
  rmSync(globalThis.demo.folder, { recursive: true });
}
