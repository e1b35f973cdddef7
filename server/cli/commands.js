import path from 'node:path';

import { backUp, restore } from './backup.js';
import { readConfig } from '../config.js';
import { Refusal } from '../db/refusal.js';
import { serve } from '../main.js';

// npm runs scripts in the package's folder, and says here where the user was.
const userPath = (file) => path.resolve(process.env.INIT_CWD ?? '.', file);

const commands = {
  serve: { usage: 'serve', run: (config) => serve(config).then(() => {}) },
  backup: { usage: 'backup <file>', run: (config, [file]) => backUp(config, userPath(file)) },
  restore: {
    usage: 'restore <file> [--replace]',
    run: (config, [file], flags) =>
      restore(config, userPath(file), { replace: flags.includes('--replace') }),
  },
};

const usageOf = (shown) =>
  ['Usage:', ...shown.map(({ usage }) => `  travel-buddy ${usage}`)].join('\n');

export async function runCommand(argv) {
  if (['help', '--help', '-h'].includes(argv[0])) {
    return console.log(usageOf(Object.values(commands)));
  }
  const flags = argv.filter((word) => word.startsWith('--'));
  const [name, ...args] = argv.filter((word) => !flags.includes(word));
  if (!Object.hasOwn(commands, name)) throw new Refusal(usageOf(Object.values(commands)));

  const command = commands[name];
  const wanted = command.usage.split('<').length - 1;
  if (args.length !== wanted || !flags.every((flag) => command.usage.includes(`[${flag}]`))) {
    throw new Refusal(usageOf([command]));
  }
  const text = await command.run(readConfig(), args, flags);
  if (text) console.log(text);
}
