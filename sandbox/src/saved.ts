import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Saved } from './host';

export function savedIn<State extends object>(
  folder: string | undefined,
  name: string,
  initial: State,
): Saved<State> {
  if (!folder) {
    return { state: initial, save() {} };
  }
  mkdirSync(folder, { recursive: true });
  const file = join(folder, `${name}.json`);
  const state: State = existsSync(file) ? { ...initial, ...JSON.parse(readFileSync(file, 'utf8')) } : initial;
  return {
    state,
    save() {
      // Renamed into place, so that a kill never leaves half a file.
      writeFileSync(`${file}.new`, JSON.stringify(state));
      renameSync(`${file}.new`, file);
    },
  };
}
