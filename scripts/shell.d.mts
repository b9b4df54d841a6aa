export const ROOT: string;
export function say(line: string): void;
export function run(command: string, args: string[], env?: Record<string, string>): Promise<number>;
export function expo(args: string[], env?: Record<string, string>): Promise<void>;
