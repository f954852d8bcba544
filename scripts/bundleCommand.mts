import { cp } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Writes `homebaker.mjs`. The folder must be inside the project, where its dependencies are found. */
export async function bundleCommand(folder: string): Promise<void> {
  await build({
    entryPoints: { homebaker: 'cli/src/main.ts' },
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}

/** For tests and benchmarks of the server, which need a page to serve but not the web app's scripts. */
export async function bundleServerOnly(folder: string): Promise<void> {
  await bundleCommand(folder);
  await cp('web/index.html', `${folder}/web/index.html`);
}
