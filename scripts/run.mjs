import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command line in the project's root. True if it succeeded. */
export function attempt(command) {
  console.log(`\n> ${command}`);
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: 'inherit' }).status === 0;
}

/** Runs a command line, and ends the script if it fails. */
export function run(command) {
  if (!attempt(command)) process.exit(1);
}

/** Left to itself, Metro uses one of two cores. */
const EXPORT = `npx expo export --max-workers ${availableParallelism()}`;

export const exportWeb = () => run(`${EXPORT} --platform web --output-dir dist/web`);

/** Hermes' compiler is shipped for Linux on x64 only. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export const exportPhones = () =>
  run(
    `${EXPORT} --platform ios --platform android --output-dir dist/phones` +
      (CAN_COMPILE_BYTECODE ? '' : ' --no-bytecode'),
  );
