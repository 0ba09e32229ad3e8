import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { rm, symlink } from 'node:fs/promises';
import { createServer, Socket } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { ZodError, z } from 'zod';
import type { Context } from '../features/context.ts';
import type { CommandResult } from '../features/feature.ts';
import { logCommand } from '../features/operator/index.ts';
import { withScratchDir } from '../platform/scratch.ts';
import type { Settings } from '../settings.ts';
import { openContext } from './context.ts';
import { features } from './features.ts';

export interface Invocation {
  usage: string;
  input: Record<string, unknown>;
}

export const commands = features.flatMap((feature) => feature.commands ?? []);

const SOCKET = 'operator.sock';

/**
 * A socket file inside the private data folder, so commands are out of the network's reach.
 * A socket's address holds about 100 bytes, so the folder is reached through a short link.
 */
const withSocketPath = <T>(settings: Settings, work: (file: string) => Promise<T>): Promise<T> =>
  withScratchDir(async (dir) => {
    await symlink(path.resolve(settings.SURF_DATA_DIR), path.join(dir, 'data'));
    return work(path.join(dir, 'data', SOCKET));
  });

export async function runCommand(ctx: Context, { usage, input }: Invocation): Promise<CommandResult> {
  const command = commands.find((candidate) => candidate.usage === usage);
  if (!command) return { failed: true, summary: 'The running server is another version. Restart it.' };
  const result = await command.run(ctx, input).catch((error: unknown): CommandResult => ({
    failed: true,
    summary: error instanceof ZodError ? z.prettifyError(error) : (error as Error).message,
  }));
  await logCommand(ctx, usage, input, result);
  return result;
}

/** Only one process can open the embedded database, so a running server carries out commands itself. */
export async function acceptCommands(ctx: Context): Promise<() => void> {
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    const chunks: Buffer[] = [];
    socket.on('data', (chunk: Buffer) => chunks.push(chunk));
    finished(socket, { writable: false })
      .then(() => runCommand(ctx, JSON.parse(String(Buffer.concat(chunks))) as Invocation))
      .then(
        (result) => socket.end(JSON.stringify(result)),
        () => socket.destroy(),
      );
  });
  await withSocketPath(ctx.settings, async (file) => {
    await rm(file, { force: true });
    await once(server.listen(file), 'listening');
  });
  return () => {
    server.close();
    rmSync(path.join(ctx.settings.SURF_DATA_DIR, SOCKET), { force: true });
  };
}

export async function dispatchCommand(settings: Settings, invocation: Invocation): Promise<CommandResult> {
  const socket = new Socket();
  const serverIsUp = await withSocketPath(settings, (file) =>
    once(socket.connect(file), 'connect').then(
      () => true,
      () => false,
    ),
  );
  if (serverIsUp)
    return JSON.parse(String(await buffer(socket.end(JSON.stringify(invocation))))) as CommandResult;
  const { ctx, close } = await openContext(settings, { schedule: false });
  try {
    return await runCommand(ctx, invocation);
  } finally {
    await close();
  }
}
