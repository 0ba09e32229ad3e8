import type { Position } from '@surf/core/common';
import { MAX_CLIP_S } from '@surf/core/clips';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { currentPosition } from '@/platform/position';
import type { LocalFile } from './files';
import { secureRecording } from './recordings';

export interface PickedFile extends LocalFile {
  /** What the device knew when it had just recorded the file. */
  capture?: { endedAt: Date; position: Position | null };
}

/** A file, or the path of a file or folder that could not be opened. */
export type Picked = PickedFile | { unopened: string };

export const canRecord: boolean = true;
export const canChooseFolder: boolean = false;

/** Anything else makes iOS hand over a smaller re-encoding with its tags dropped. */
const asRecorded: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'videos',
  allowsEditing: false,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
};

function localFile({ uri, fileName }: ImagePicker.ImagePickerAsset): LocalFile {
  const { name, size } = new File(uri);
  return { uri, name: fileName ?? name, size };
}

const localFiles = ({ assets }: ImagePicker.ImagePickerResult): Picked[] =>
  (assets ?? []).map((asset) => {
    try {
      return localFile(asset);
    } catch {
      return { unopened: asset.fileName ?? asset.uri };
    }
  });

/** No files means that the filmer cancelled. */
export const chooseVideos = async (): Promise<Picked[]> =>
  localFiles(
    await ImagePicker.launchImageLibraryAsync({
      ...asRecorded,
      allowsMultipleSelection: true,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    }),
  );

/** A phone has no folders to choose. */
export const chooseFolder = chooseVideos;

export async function recordVideo(): Promise<PickedFile[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await ImagePicker.launchCameraAsync({ ...asRecorded, videoMaxDuration: MAX_CLIP_S - 1 });
  if (!assets?.[0]) return [];
  const endedAt = new Date();
  const file = await secureRecording(localFile(assets[0]));
  return [{ ...file, capture: { endedAt, position: await currentPosition() } }];
}

interface DropListener {
  onHover: (over: boolean) => void;
  onDrop: (files: Promise<Picked[]>) => void;
}

/** Returns the way to stop. Nothing is dropped on a phone. */
export const watchDrops =
  (_listener: DropListener): (() => void) =>
  () => {};
