import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findOnPath } from './findProgram';
import { freePort } from './freePort';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const debian = versions
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin/initdb'))
    .find(existsSync);
  const initdb = debian ?? findOnPath('initdb');
  return initdb && path.dirname(initdb);
}

export interface Cluster {
  url: string;
  control(action: 'start' | 'stop'): void;
  /** Stops it and deletes its files. */
  remove(): void;
}

/** A throwaway PostgreSQL server on loopback, for tests and benchmarks. */
export async function startCluster(settings: Record<string, string> = {}): Promise<Cluster> {
  const bin = findPostgres();
  if (!bin) throw new Error('No PostgreSQL server is installed');
  const folder = mkdtempSync(path.join(tmpdir(), 'cluster-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): unknown =>
    execFileSync(path.join(bin, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    fsync: 'off',
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const control = (action: string): void =>
    void run('pg_ctl', '-w', '-l', 'log', '-m', 'fast', '-o', options.join(' '), action);
  run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    control,
    remove() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}
