import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { clipProblems } from '@surf/core/clips';
import type { Command } from 'commander';
import { inspectVideo, makePreview, PREVIEW_FILES, VideoRejected } from '../services/video/index.ts';

async function inspect(file: string): Promise<void> {
  const { facts, location, time, problem } = await inspectVideo(file, path.basename(file));
  const report = {
    width: facts?.width ?? null,
    height: facts?.height ?? null,
    durationS: facts?.durationS ?? null,
    hdr: Boolean(facts?.hdr),
    location,
    ...time,
    problem: problem && clipProblems[problem].en,
  };
  console.log(JSON.stringify(report));
}

async function preview(file: string, dir: string): Promise<void> {
  const { facts, problem } = await inspectVideo(file, path.basename(file));
  if (!facts || (problem && problem !== 'too_short'))
    throw new Error(clipProblems[problem ?? 'unreadable'].en);
  if (problem) console.error(`This clip could not be published. ${clipProblems[problem].en}`);
  await mkdir(dir, { recursive: true });
  await makePreview(file, facts, dir).catch((error: unknown) => {
    throw error instanceof VideoRejected
      ? new Error(clipProblems[error.problem].en, { cause: error })
      : error;
  });
  for (const name of PREVIEW_FILES) console.log(path.join(dir, name));
}

export function addFootageCommands(program: Command): void {
  program.command('inspect <file>').description('Print what is read from a clip, as JSON').action(inspect);
  program
    .command('preview <file> <dir>')
    .description("Write a clip's preview, thumbnail and strip into a folder")
    .action(preview);
}
