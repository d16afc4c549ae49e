import { ensureBrowser } from './ensureBrowser.mjs';
import { exportPhones, exportWeb, run } from './run.mjs';

run('npx prettier --check .');
run('npx eslint . --max-warnings 0');
run('npx tsc');
run('npx jest --maxWorkers=100%');
exportPhones();
exportWeb();
ensureBrowser();
run('npx playwright test --project journeys');
