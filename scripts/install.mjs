// Installs the packages if they are missing or the package list has changed since.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const read = (name) => (existsSync(join(ROOT, name)) ? readFileSync(join(ROOT, name), 'utf8') : '');
const wanted = () =>
  createHash('sha256').update(read('package.json')).update(read('package-lock.json')).digest('hex');
const STAMP = 'node_modules/.installed';

if (read(STAMP) !== wanted()) {
  // An `npm pack` archive carries no lock file.
  run(`npm ${read('package-lock.json') ? 'ci' : 'install'} --include=dev`);
  writeFileSync(join(ROOT, STAMP), wanted());
}
