import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { startDemo } from '../e2e/support/demo';

const CACHE = 'node_modules/.cache';

/** One demo serves the whole run, so each test signs in as someone new. */
export default async function startServer() {
  mkdirSync(CACHE, { recursive: true });
  const folder = mkdtempSync(`${CACHE}/jest-demo-`);
  // In a process of its own, since Jest cannot load ES modules.
  const bundling = `await (await import('./scripts/bundleCommand.mts')).bundleServerOnly('${folder}')`;
  execFileSync(process.execPath, ['--import=tsx', '--input-type=module', '--eval', bundling]);
  globalThis.demo = await startDemo({ command: `${folder}/homebaker.mjs`, folder });
  process.env.DEMO_URL = globalThis.demo.url;
}
