import { Command } from 'commander';
import { addFootageCommands } from './cli/footage.ts';
import { addImageCommands } from './cli/image.ts';
import { addOperatorCommands } from './cli/operator.ts';
import { addRestore } from './cli/restore.ts';
import { addServe } from './cli/serve.ts';

const program = new Command('surf').description('The Surf Clips server and its tools');
addServe(program);
addFootageCommands(program);
addImageCommands(program);
addOperatorCommands(program);
addRestore(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
