import { readdirSync } from 'node:fs';
import path from 'node:path';
import { changedAt, expo, ROOT, say } from './shell.mjs';

const SOURCE_FOLDERS = [
  'api',
  'app',
  'assets',
  'components',
  'contract',
  'hooks',
  'stores',
  'types',
  'utils',
];

const inFolder = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file));
const settingsFiles = readdirSync(ROOT).filter((file) => /\.(ts|js|json|css)$/.test(file));
const builtAt = changedAt('dist/web/index.html');

if ([...settingsFiles, ...SOURCE_FOLDERS.flatMap(inFolder)].some((file) => changedAt(file) >= builtAt)) {
  say('Building the web app…');
  await expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], { NODE_ENV: 'production' });
}
