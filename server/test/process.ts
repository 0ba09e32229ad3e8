import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Tokens } from '@surf/core/auth';
import type { ApiClient } from '@surf/core/contract';
import { apiClient } from './server.ts';

export const surfFromSource = [process.execPath, path.resolve(import.meta.dirname, '../src/main.ts')];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Signs in as a person does in local mode: with the code printed in the terminal. */
  signIn(email: string): Promise<Tokens & { api: ApiClient }>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs `surf serve` as an operator would, and resolves once it says that it is ready. */
export async function spawnServer(
  env: Record<string, string>,
  [program = '', ...args] = surfFromSource,
): Promise<ServerProcess> {
  const child = spawn(program, [...args, 'serve'], {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const said = new EventEmitter();
  createInterface(child.stdout).on('line', (line) => {
    const [, address] = /ready at (\S+)/.exec(line) ?? [];
    const [, email, code] = /^Mail to (\S+): .*?(\d{6})/.exec(line) ?? [];
    if (address) said.emit('ready', address);
    if (email) said.emit(email, code);
  });
  const [publicUrl] = (await Promise.race([
    once(said, 'ready'),
    exited.then(() => Promise.reject(new Error('surf serve stopped'))),
  ])) as [string];
  const url = env.PORT ? `http://127.0.0.1:${env.PORT}` : publicUrl;
  return {
    url,
    child,
    async signIn(email) {
      const [[code]] = await Promise.all([
        once(said, email) as Promise<[string]>,
        apiClient(url).auth.requestCode({ email }),
      ]);
      const tokens = await apiClient(url).auth.verifyCode({ email, code });
      return { ...tokens, api: apiClient(url, () => tokens.accessToken) };
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
