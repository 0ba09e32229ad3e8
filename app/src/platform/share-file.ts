import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a small file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
