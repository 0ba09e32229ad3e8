import path from 'node:path';
import { clipProblems } from '@surf/core/clips';
import type { Command } from 'commander';
import { fetchModel, MODELS, modelsDirFrom } from '../services/models/index.ts';
import { riderFinder } from '../services/riders/index.ts';
import { inspectVideo } from '../services/video/index.ts';

async function riders(file: string): Promise<void> {
  const { facts, problem } = await inspectVideo(file, path.basename(file));
  if (!facts) throw new Error(clipProblems[problem ?? 'unreadable'].en);
  console.log(JSON.stringify(await riderFinder(modelsDirFrom(process.env)).find(file, facts)));
}

async function fetchModels(): Promise<void> {
  const dir = modelsDirFrom(process.env);
  for (const model of Object.values(MODELS))
    console.log(`${path.join(dir, model.file)}: ${await fetchModel(dir, model)}`);
}

export function addRiderCommands(program: Command): void {
  program
    .command('riders <file>')
    .description("Print a clip's rides and where the main rider is during them, as JSON")
    .action(riders);
  program
    .command('models')
    .description('The vision models')
    .command('fetch')
    .description('Download the missing ones from their makers into SURF_MODELS_DIR, checking their hashes')
    .action(fetchModels);
}
