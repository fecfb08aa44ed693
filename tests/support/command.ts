import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const main = fileURLToPath(new URL('../../backend/src/cli/main.ts', import.meta.url));

export interface Ended {
  code: number;
  stdout: string;
  stderr: string;
}

export function runProgram(file: string, args: string[], env = {}, cwd?: string): Promise<Ended> {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 26 };
  return new Promise((resolve) => {
    execFile(file, args, options, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** One of the operator's commands, from source, in a process of its own. */
export const command = (env: Record<string, string>, ...args: string[]) =>
  runProgram(process.execPath, ['--import', 'tsx', main, ...args], env);
