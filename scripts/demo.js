import fs from 'node:fs';
import path from 'node:path';

import { prepare } from './workspace/builds.js';
import { progress, ROOT } from './workspace/programs.js';
import { runCli } from '../server/cli/run.js';

const DEMO_DIR = path.join(ROOT, 'data-demo');

/** The sample world's dates are relative to today, so every run starts it afresh. */
async function emptyDemoDir() {
  const { holdFolder } = await import('../server/db/embedded/lock.js');
  const lock = await holdFolder(DEMO_DIR);
  for (const name of fs.readdirSync(DEMO_DIR)) {
    if (name !== 'lock') fs.rmSync(path.join(DEMO_DIR, name), { recursive: true });
  }
  lock.release();
}

async function createSampleWorld(config) {
  const { openDatabase } = await import('../server/db/index.js');
  const { runUpkeep } = await import('../server/db/embedded/upkeep.js');
  const { loadPlaces } = await import('../server/places/index.js');
  const { fillSampleWorld } = await import('./demo/index.js');
  const { db, close } = await openDatabase(config);
  try {
    const signIns = await fillSampleWorld({ config, db, places: await loadPlaces() });
    await runUpkeep(db);
    return signIns;
  } finally {
    await close();
  }
}

await runCli(async () => {
  await prepare();
  const { readConfig } = await import('../server/config.js');
  const { serve } = await import('../server/main.js');
  const { withJwtSecret } = await import('../server/secret.js');
  // No other setting is taken, so sample data cannot reach a real database, network or mailbox.
  const { PORT, LOG_LEVEL = 'warn', BASEMAP_FILE } = process.env;
  const settings = readConfig({ PORT, LOG_LEVEL, BASEMAP_FILE, DATA_DIR: DEMO_DIR });

  await emptyDemoDir();
  const config = withJwtSecret({ ...settings, sampleData: true });
  progress('Creating the sample world…');
  const signIns = await createSampleWorld(config);
  await serve(config);
  console.log('\nSample sign-ins (everyone and everything here is sample data):');
  const width = Math.max(...signIns.map(({ email }) => email.length));
  for (const { email, password, note } of signIns) {
    console.log(`  ${email.padEnd(width)}  ${password}  ${note}`);
  }
});
