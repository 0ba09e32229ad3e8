import { Command } from 'commander';
import { addOperatorCommands } from './cli/operator.ts';
import { addServe } from './cli/serve.ts';

const program = new Command('surf').description('The Surf Clips server and its tools');
addServe(program);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
