import type { Download } from '@surf/core/purchases';
import { orNotFound } from '../../../platform/refusal.ts';
import type { FileLink } from '../../../services/storage/index.ts';
import type { Context } from '../../context.ts';
import { repackagedKey } from '../files.ts';
import type { ClipRow } from '../tables.ts';
import { renditionKey } from './make.ts';

/** Adds to a download the file that a phone can save, which is the same one wherever that will do. */
export async function withPhoneFile(
  ctx: Context,
  clip: ClipRow,
  original: Pick<Download, 'url' | 'fileName' | 'sizeBytes'>,
  { askerId, link }: { askerId: string; link: FileLink },
): Promise<Download> {
  const { masterKey } = clip;
  const key = masterKey && (await renditionKey(ctx, { ...clip, masterKey }, 'phone', askerId));
  if (!key) return { ...original, phoneUrl: null, phoneFile: null };
  const sizeBytes = orNotFound(await ctx.storage.size(key));
  // A filmer's own download is the file from before it was repackaged.
  if (key === masterKey && (key !== repackagedKey(clip.id) || sizeBytes === original.sizeBytes))
    return { ...original, phoneUrl: original.url, phoneFile: { fileName: original.fileName, sizeBytes } };
  const fileName = `${original.fileName.replace(/\.\w+$/, '')}-phone.mp4`;
  return {
    ...original,
    phoneUrl: await link(key, { downloadAs: fileName }),
    phoneFile: { fileName, sizeBytes },
  };
}
