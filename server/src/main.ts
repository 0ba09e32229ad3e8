import { Command } from 'commander';

type AddCommands = (program: Command) => void;

const server = async (): Promise<AddCommands[]> => [
  (await import('./cli/serve.ts')).addServe,
  (await import('./cli/operator.ts')).addOperatorCommands,
  (await import('./cli/restore.ts')).addRestore,
];
const footage = async (): Promise<AddCommands[]> => [(await import('./cli/footage.ts')).addFootageCommands];
const images = async (): Promise<AddCommands[]> => [(await import('./cli/image.ts')).addImageCommands];
const riders = async (): Promise<AddCommands[]> => [(await import('./cli/riders.ts')).addRiderCommands];
const waves = async (): Promise<AddCommands[]> => [(await import('./cli/waves.ts')).addWaves];

// Loading the server takes longer than these commands take to run.
const standalone = new Map(
  Object.entries({
    inspect: footage,
    preview: footage,
    art: images,
    litter: images,
    riders,
    models: riders,
    waves,
  }),
);
const alone = standalone.get(process.argv[2] ?? '');

const program = new Command('surf').description('The Surf Clips server and its tools');
for (const load of alone ? [alone] : [server, footage, images, riders, waves])
  for (const add of await load()) add(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
