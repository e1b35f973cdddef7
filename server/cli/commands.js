import { readConfig } from '../config.js';
import { serve } from '../main.js';

export async function runCommand() {
  await serve(readConfig());
}
