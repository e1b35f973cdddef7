import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Every file at or under `target`, sorted, leaving out node_modules and hidden entries. */
export function filesUnder(target) {
  if (!fs.existsSync(target)) return [];
  if (fs.statSync(target).isFile()) return [target];
  return fs
    .readdirSync(target)
    .filter((name) => name !== 'node_modules' && !name.startsWith('.'))
    .sort()
    .flatMap((name) => filesUnder(path.join(target, name)));
}

export const isTest = (file) => /\.test\.jsx?$/.test(file);

/** Changes when the name or content of any input changes. Tests are no input to a build. */
export function fingerprint(root, inputs, extra = '') {
  const hash = createHash('sha256').update(extra);
  for (const file of inputs.flatMap((input) => filesUnder(path.join(root, input)))) {
    if (!isTest(file)) hash.update(`${path.relative(root, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}
