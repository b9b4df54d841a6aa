import { installIfStale, runOrExit } from './shell.mjs';

await installIfStale();
await runOrExit(process.execPath, ['--import', 'tsx', 'scripts/runSuites.ts']);
