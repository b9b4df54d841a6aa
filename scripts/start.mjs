import { installIfStale, runOrExit } from './shell.mjs';
import { buildWebIfStale } from './webBuild.mjs';

await installIfStale();
await buildWebIfStale();
await runOrExit(process.execPath, ['--import', 'tsx', 'backend/cli/server.ts', '--sample-data']);
