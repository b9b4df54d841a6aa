/** Ends the process with a plain message, and no stack, where a command fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    process.stderr.write(`${error.message || error.code}\n`);
    process.exit(1);
  });
}

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}
