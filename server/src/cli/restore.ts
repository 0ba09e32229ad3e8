import type { Command } from 'commander';
import { readSettings } from '../settings.ts';
import { restore } from '../wiring/restore.ts';

export function addRestore(program: Command): void {
  program
    .command('restore <dir>')
    .description('Load a backup into a new database and store, with the server stopped')
    .action(async (dir: string) => {
      await restore(readSettings(process.env), dir);
      console.log(
        'Restored. Run "surf reconcile" to catch up with the payment provider, and then "surf audit".',
      );
    });
}
