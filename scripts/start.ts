import { buildWeb } from './build-web.ts';
import { ensureProgram } from './system-tools.ts';

await ensureProgram('ffmpeg');
await buildWeb();
process.argv.splice(2, 0, 'serve', '--demo');
await import('../server/src/main.ts');
