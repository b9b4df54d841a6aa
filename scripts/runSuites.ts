import { readdirSync } from 'node:fs';
import { findChromium } from './findProgram';
import { findPostgres, startCluster } from './postgresCluster';
import { run, say } from './shell.mjs';

const failed: string[] = [];
const skipped: string[] = [];

async function suite(
  name: string,
  command: string,
  args: string[],
  env?: Record<string, string>,
): Promise<void> {
  say(`\n== ${name}`);
  if ((await run(command, args, env)) !== 0) failed.push(name);
}

function lacking(name: string, program: string): void {
  (process.env.CI ? failed : skipped).push(`${name}, as ${program} was not found`);
}

// Node 20 finds no TypeScript test by itself.
function nodeTests(...folders: string[]): string[] {
  const files = folders.flatMap((folder) =>
    readdirSync(folder)
      .filter((file) => file.endsWith('.test.ts'))
      .map((file) => `${folder}/${file}`),
  );
  return ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-concurrency=2', ...files];
}

await suite('Lint', 'npm', ['run', '--silent', 'lint']);
await suite('Types', 'npm', ['run', '--silent', 'typecheck']);
await suite(
  'Contract, and backend on PGlite',
  process.execPath,
  nodeTests('contract/tests', 'backend/tests'),
  { TEST_DATABASE_URL: '' },
);

if (findPostgres()) {
  const cluster = await startCluster();
  await suite('Backend on PostgreSQL', process.execPath, nodeTests('backend/tests'), {
    TEST_DATABASE_URL: cluster.url,
  }).finally(cluster.remove);
} else lacking('Backend on PostgreSQL', 'a PostgreSQL server');

await suite('App on the iOS and Android presets', 'npx', ['jest']);

if (findChromium()) {
  await suite('Web build', process.execPath, ['scripts/buildWeb.mjs']);
  await suite('App in Chromium', 'npx', ['playwright', 'test']);
} else lacking('App in Chromium', 'Chromium');

for (const name of skipped) say(`NOT RUN: ${name}`);
for (const name of failed) say(`FAILED: ${name}`);
say(failed.length === 0 ? '\nAll suites that ran have passed.' : '');
process.exitCode = failed.length === 0 ? 0 : 1;
