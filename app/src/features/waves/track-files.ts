import { File } from 'expo-file-system';

export interface TrackFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** Any file can be chosen, since phones know no type for FIT or TCX. The server tells the format. */
export async function chooseTrackFiles(): Promise<TrackFile[]> {
  return (await File.pickFileAsync({ multipleFiles: true })).result ?? [];
}
