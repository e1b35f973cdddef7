import { buildStale } from './workspace/builds.js';
import { ensureInstalled } from './workspace/install.js';
import { runCli } from '../server/cli/run.js';

await runCli(async () => {
  await ensureInstalled();
  const { readConfig } = await import('../server/config.js');
  // A bad setting is refused before the builds, which can take minutes.
  const config = readConfig();
  await buildStale();
  const { serve } = await import('../server/main.js');
  await serve(config);
});
