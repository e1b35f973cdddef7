import { BUILD_TARGETS, buildStale } from './workspace/builds.js';
import { runCli } from '../server/cli/run.js';
import { Refusal } from '../server/db/refusal.js';

await runCli(async () => {
  const args = process.argv.slice(2);
  const targets = args.filter((arg) => arg !== '--quick');
  if (!targets.every((target) => BUILD_TARGETS.includes(target))) {
    throw new Refusal(`Usage: npm run build -- [${BUILD_TARGETS.join('|')}] [--quick]`);
  }
  await buildStale(targets.length > 0 ? targets : undefined, { quick: args.includes('--quick') });
});
