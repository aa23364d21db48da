import path from 'node:path';
import { parseArgs } from 'node:util';

/** npm runs scripts in the project root; arguments are relative to the caller. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/**
 * Parses the command line and runs `main`. A failure prints its message and
 * sets the exit code.
 * @param {{usage: string, options?: object, minArgumentCount?: number}} command
 * @param {(positionals: string[], options: object) => Promise<void>} main
 */
export async function runCommand(
  { usage, options, minArgumentCount = 1 },
  main
) {
  try {
    const { positionals, values } = parseArgs({
      options,
      allowPositionals: true,
    });
    if (positionals.length < minArgumentCount) {
      throw new Error(`Usage: ${usage}`);
    }
    await main(positionals, values);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
