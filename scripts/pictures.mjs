// Takes the README's screenshots.
import { ensureBrowser } from './ensureBrowser.mjs';
import { exportWeb, run } from './run.mjs';

exportWeb();
ensureBrowser();
run('npx playwright test --project pictures');
