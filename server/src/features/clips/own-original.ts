import path from 'node:path';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { holdsOriginal, receivedKey } from './files.ts';
import type { ClipRow } from './tables.ts';

export interface OwnOriginal {
  key: string;
  fileName: string;
  sizeBytes: number;
}

/** The filmer's name for a file, made safe as one name on any file system. */
function safeName(fileName: string): { name: string; ext: string } {
  const plain = fileName.replace(/[\p{Cc}\p{Cf}\p{Cs}<>:"/\\|?*]/gu, '_').replace(/^[. ]+|[. ]+$/g, '');
  const ext = /\.\w{1,8}$/.exec(plain)?.[0] ?? '';
  // 255 bytes is the usual limit, and a character takes up to four.
  const name = [...path.basename(plain, ext)].reduce(
    (kept, next) => (Buffer.byteLength(kept) < 220 ? kept + next : kept),
    '',
  );
  return { name: name || 'clip', ext };
}

/** The bytes that a filmer sent, or else their repackaged form. Null when the server has neither to give. */
export async function ownOriginal({ storage }: Context, clip: ClipRow): Promise<OwnOriginal | null> {
  if (!holdsOriginal(clip)) return null;
  const { name, ext } = safeName(clip.fileName);
  const forms = [
    { key: receivedKey(clip, 'original'), fileName: name + ext },
    { key: clip.masterKey, fileName: `${name}.mp4` },
  ];
  for (const { key, fileName } of forms) {
    const sizeBytes = key && (await storage.size(key));
    if (key && sizeBytes) return { key, fileName, sizeBytes };
  }
  return null;
}

/** A filmer's own file, under their own name for it. */
export async function ownDownload(
  ctx: Context,
  clip: ClipRow,
): Promise<Omit<OwnOriginal, 'key'> & { url: string }> {
  const { key, ...file } = orNotFound(await ownOriginal(ctx, clip));
  return { ...file, url: await ctx.storage.signedUrl(key, { downloadAs: file.fileName }) };
}
