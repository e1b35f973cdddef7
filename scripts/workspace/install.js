import fs from 'node:fs';
import path from 'node:path';

import { progress, ROOT, runNpm } from './programs.js';

const packagesIn = (lockFile) =>
  fs.existsSync(lockFile) ? JSON.parse(fs.readFileSync(lockFile, 'utf8')).packages : {};

/** Whether npm's own record of what it installed agrees with the lock file. */
export function isInstalled(root = ROOT) {
  const wanted = packagesIn(path.join(root, 'package-lock.json'));
  const installed = packagesIn(path.join(root, 'node_modules', '.package-lock.json'));
  return Object.entries(wanted).every(
    ([name, { version, optional, devOptional }]) =>
      !name.includes('node_modules') ||
      (installed[name] ? installed[name].version === version : optional || devOptional)
  );
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  progress('Installing packages…');
  // No package needs its install script, and ours would start the builds without their progress.
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--global=false'];
  await runNpm(['ci', '--prefix', ROOT, ...flags]);
}
