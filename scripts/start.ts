import { buildWeb } from './build-web.ts';
import { ensureModels } from './models.ts';
import { ensureProgram } from './system-tools.ts';

await ensureProgram('ffmpeg');
await Promise.all([buildWeb(), ensureModels()]);
process.argv.splice(2, 0, 'serve', '--demo');
await import('../server/src/main.ts');
