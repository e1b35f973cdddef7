import fs from 'node:fs';
import path from 'node:path';

import { backUp, refuseWithoutDatabase, restore } from './backup.js';
import { readConfig } from '../config.js';
import { Refusal } from '../db/refusal.js';
import { openApp, serve } from '../main.js';

const FEATURES_DIR = new URL('../features/', import.meta.url);

// npm runs scripts in the package's folder, and says here where the user was.
const userPath = (file) => path.resolve(process.env.INIT_CWD ?? '.', file);

const builtIn = {
  serve: { usage: 'serve', run: (config) => serve(config).then(() => {}) },
  backup: { usage: 'backup <file>', run: (config, [file]) => backUp(config, userPath(file)) },
  restore: {
    usage: 'restore <file> [--replace]',
    run: (config, [file], flags) =>
      restore(config, userPath(file), { replace: flags.includes('--replace') }),
  },
};

/** A feature's command gets the services' context, on the database that the server uses. */
const inApp = (run) => async (config, args) => {
  refuseWithoutDatabase(config);
  const { app, close } = await openApp({ ...config, logLevel: 'error' }, { share: true });
  try {
    return await run(app.ctx, args);
  } finally {
    await close();
  }
};

async function featureCommands() {
  const found = {};
  for (const feature of fs.readdirSync(FEATURES_DIR)) {
    const index = new URL(`${feature}/index.js`, FEATURES_DIR);
    const exported = fs.existsSync(index) ? await import(index) : {};
    const commands = exported.commands ?? exported.default?.commands ?? {};
    for (const [name, { usage, run }] of Object.entries(commands)) {
      found[name] = { usage, run: inApp(run) };
    }
  }
  return found;
}

const usageOf = (commands) =>
  ['Usage:', ...commands.map(({ usage }) => `  travel-buddy ${usage}`)].join('\n');

export async function runCommand(argv) {
  const commands = { ...builtIn, ...(await featureCommands()) };
  if (['help', '--help', '-h'].includes(argv[0])) {
    return console.log(usageOf(Object.values(commands)));
  }
  const flags = argv.filter((word) => word.startsWith('--'));
  const words = argv.filter((word) => !flags.includes(word));
  const name = Object.keys(commands).find((each) => `${words.join(' ')} `.startsWith(`${each} `));
  if (!name) throw new Refusal(usageOf(Object.values(commands)));

  const command = commands[name];
  const args = words.slice(name.split(' ').length);
  const wanted = command.usage.split('<').length - 1;
  if (args.length !== wanted || !flags.every((flag) => command.usage.includes(`[${flag}]`))) {
    throw new Refusal(usageOf([command]));
  }
  const text = await command.run(readConfig(), args, flags);
  if (text) console.log(text);
}
