import { spawn } from 'node:child_process';
import { ROOT } from './paths';

export interface Finished {
  ok: boolean;
  /** Empty when the command wrote to the terminal itself. */
  output: string;
}

export interface RunOptions {
  env?: NodeJS.ProcessEnv;
  /** Collects the output instead of showing it. */
  quiet?: boolean;
}

/** Runs a command at the root of the repository. */
export function run(command: string, args: string[], { env, quiet }: RunOptions = {}): Promise<Finished> {
  return new Promise((resolve) => {
    const child = spawn(command, args, {
      cwd: ROOT,
      env: { ...process.env, ...env },
      stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
    }
    child.on('error', (error) => resolve({ ok: false, output: error.message }));
    child.on('close', (code) => resolve({ ok: code === 0, output }));
  });
}

/** Goes through npm's own script when there is one, since Windows cannot spawn `npm` without a shell. */
export function npm(args: string[], options?: RunOptions): Promise<Finished> {
  const script = process.env.npm_execpath;
  return script ? run(process.execPath, [script, ...args], options) : run('npm', args, options);
}
