#!/usr/bin/env node
import { runCommand } from '../server/cli/commands.js';
import { runCli } from '../server/cli/run.js';

await runCli(() => runCommand(process.argv.slice(2)));
