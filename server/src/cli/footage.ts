import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { clipProblems } from '@surf/core/clips';
import { chapterOf, chapterTime, readFootage, type Take } from '@surf/core/footage';
import type { Command } from 'commander';
import { bytesOf, inspectVideo, makePreview, PREVIEW_FILES, VideoRejected } from '../services/video/index.ts';

/** The other chapters of a GoPro's recording that lie beside a file. */
async function chaptersBeside(file: string): Promise<Take[]> {
  const [dir, recording] = [path.dirname(file), chapterOf(path.basename(file))?.recording];
  if (!recording) return [];
  const names = (await readdir(dir)).filter((name) => chapterOf(name)?.recording === recording);
  return Promise.all(
    names.map(async (fileName) => {
      const footage = await readFootage(await bytesOf(path.join(dir, fileName)), fileName);
      return { fileName, time: footage, durationS: footage.video?.durationS ?? 0 };
    }),
  );
}

async function inspect(file: string): Promise<void> {
  const { facts, location, time, problem } = await inspectVideo(file, path.basename(file));
  const report = {
    width: facts?.width ?? null,
    height: facts?.height ?? null,
    durationS: facts?.durationS ?? null,
    hdr: Boolean(facts?.hdr),
    log: facts?.log ?? null,
    location,
    ...chapterTime({ fileName: path.basename(file), time }, await chaptersBeside(file)),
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
