import { newId } from '@/platform/new-id';
import type { LocalFile } from './files';

/** A page can read only the files that it was handed since it was loaded. */
export const blobs = new Map<string, Blob>();

export function holdBlob(blob: Blob, name: string): LocalFile {
  const uri = newId();
  blobs.set(uri, blob);
  return { uri, name, size: blob.size };
}

export function blobOf(file: LocalFile): Blob {
  const blob = blobs.get(file.uri);
  if (!blob) throw new Error(`${file.name} is no longer open`);
  return blob;
}
