import { networkInterfaces } from 'node:os';
import type { Command } from 'commander';
import { HOW_TO_GET_MODELS } from '../services/models/index.ts';
import { readSettings } from '../settings.ts';
import { serve } from '../wiring/serve.ts';

function lanSettings(): Record<string, string> {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lan) throw new Error('This machine has no address on a local network.');
  return { SURF_HOST: '0.0.0.0', PUBLIC_URL: `http://${lan.address}:${readSettings(process.env).PORT}` };
}

export function addServe(program: Command): void {
  program
    .command('serve')
    .description('Run the API, the workers and the web app')
    .option('--demo', 'offer every account a demo session with clips')
    .option('--role <role>', 'api, worker or all (the default)')
    .option('--lan', 'let phones on the local network connect')
    .action(async ({ demo, lan, role }: { demo?: true; lan?: true; role?: string }) => {
      const { ctx, close } = await serve(
        readSettings({
          ...(lan && lanSettings()),
          ...process.env,
          ...(role && { SURF_ROLE: role }),
          ...(demo && { SURF_DEMO: 'true' }),
        }),
      );
      console.log(`Surf Clips is ready at ${ctx.publicUrl}`);
      if (ctx.settings.SURF_ROLE !== 'api' && !ctx.riders.available())
        console.log(`Clips show whole frames, since the vision models are missing. ${HOW_TO_GET_MODELS}`);
      let closing: Promise<void> | undefined;
      for (const signal of ['SIGINT', 'SIGTERM'])
        process.on(signal, () => void (closing ??= close().then(() => process.exit())));
    });
}
