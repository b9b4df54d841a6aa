import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';

// Every suite runs from the project's root.
const entry = (name) => ['--import', 'tsx', `backend/cli/${name}.ts`];
const optionsFor = (settings) => ({ env: { PATH: process.env.PATH, ...settings } });

export const spawnServer = (settings, ...flags) =>
  whenServing(spawn(process.execPath, [...entry('server'), ...flags], optionsFor(settings)));

export const spawnServerByNpm = (settings) =>
  whenServing(spawn('npm', ['run', 'server', '--no-update-notifier'], optionsFor(settings)));

/** The server as its own process. `stop` gives its exit code, and `output` all that it has printed. */
async function whenServing(child) {
  const exited = once(child, 'close');
  const kill = () => child.kill();
  process.on('exit', kill);
  exited.then(() => process.off('exit', kill));
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (\S+)\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(([code]) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export function runAdmin(settings, ...args): Promise<{ code: unknown; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [...entry('admin'), ...args], optionsFor(settings), (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}
