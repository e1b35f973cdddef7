import { Refusal } from '../db/refusal.js';

/** Runs a command's work. What the operator can fix is printed as a sentence, not as a stack. */
export async function runCli(work) {
  try {
    await work();
  } catch (error) {
    const fixable = error instanceof Refusal || error.statusCode < 500 || error.syscall;
    console.error(fixable ? error.message : error);
    process.exit(1);
  }
}
