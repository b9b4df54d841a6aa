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

function sourceFiles() {
  const inFolder = (folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file));
  const settings = readdirSync(ROOT).filter((file) => /\.(ts|tsx|js|json|css)$/.test(file));
  return [...settings, ...SOURCE_FOLDERS.flatMap(inFolder)];
}

export async function buildWebIfStale() {
  const builtAt = changedAt('dist/web/index.html');
  if (sourceFiles().every((file) => changedAt(file) < builtAt)) return;
  say('Building the web app…');
  await expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], { NODE_ENV: 'production' });
}
