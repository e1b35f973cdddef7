import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { fingerprint } from './files.js';
import { isInstalled } from './install.js';
import { ROOT } from './programs.js';
import { removeDir, runProgram, temporaryDir } from '../../server/testing/process.js';

function scratchFolder(t) {
  const root = temporaryDir();
  t.after(() => removeDir(root));
  function write(name, text) {
    fs.mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    fs.writeFileSync(path.join(root, name), text);
  }
  return { root, write };
}

test('a build goes stale with its sources, and not with tests or caches', (t) => {
  const { root, write } = scratchFolder(t);
  write('app/App.jsx', 'one');
  const first = fingerprint(root, ['app']);
  for (const name of ['App.test.jsx', '.expo/log', 'node_modules/x.js']) write(`app/${name}`, '');
  assert.equal(fingerprint(root, ['app']), first);
  write('app/App.jsx', 'two');
  assert.notEqual(fingerprint(root, ['app']), first);
});

test("an install is stale when a version differs, but not for another system's package", (t) => {
  const { root, write } = scratchFolder(t);
  const lock = (packages) => JSON.stringify({ packages });
  const foreign = { 'node_modules/fsevents': { version: '2.0.0', optional: true } };
  write('package-lock.json', lock({ 'node_modules/pg': { version: '8.1.0' }, ...foreign }));
  assert.equal(isInstalled(root), false);
  write('node_modules/.package-lock.json', lock({ 'node_modules/pg': { version: '8.0.0' } }));
  assert.equal(isInstalled(root), false);
  write('node_modules/.package-lock.json', lock({ 'node_modules/pg': { version: '8.1.0' } }));
  assert.equal(isInstalled(root), true);
});

test('a suite that lacks its program is skipped with a hint, and fails in CI', async () => {
  const run = (env) =>
    runProgram(process.execPath, ['scripts/test.js', 'browser'], { cwd: ROOT, env });
  const local = await run({ PATH: '' });
  assert.match(local.output, /browser +skipped.*apt install chromium/);
  assert.equal(local.code, 0);
  assert.equal((await run({ PATH: '', CI: 'true' })).code, 1);
});
