import { installIfStale, runOrExit } from './shell.mjs';

await installIfStale();
await runOrExit(process.execPath, ['scripts/buildWeb.mjs']);
await runOrExit(process.execPath, ['--import', 'tsx', 'backend/cli/server.ts', '--sample-data']);
