import type { Position } from '@surf/core/common';
import { MAX_CLIP_S } from '@surf/core/clips';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { addToCameraRoll } from '@/platform/camera-roll';
import { currentPosition } from '@/platform/position';
import type { LocalFile } from './files';

export interface PickedFile extends LocalFile {
  /** What the device knew when it had just recorded the file. */
  capture?: { endedAt: Date; position: Position | null };
}

export const canRecord: boolean = true;
export const canChooseFolder: boolean = false;

/** Anything else makes iOS hand over a smaller re-encoding with its tags dropped. */
const asRecorded: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'videos',
  allowsEditing: false,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
};

const localFiles = ({ assets }: ImagePicker.ImagePickerResult): LocalFile[] =>
  (assets ?? []).map(({ uri, fileName }) => {
    const { name, size } = new File(uri);
    return { uri, name: fileName ?? name, size };
  });

/** No files means that the filmer cancelled. */
export const chooseVideos = async (): Promise<PickedFile[]> =>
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
  const [file] = localFiles(
    await ImagePicker.launchCameraAsync({ ...asRecorded, videoMaxDuration: MAX_CLIP_S - 1 }),
  );
  if (!file) return [];
  const endedAt = new Date();
  // The app deletes its file after the upload, so the filmer's own goes to the camera roll.
  await addToCameraRoll(file.uri);
  return [{ ...file, capture: { endedAt, position: await currentPosition() } }];
}

interface DropListener {
  onHover: (over: boolean) => void;
  onDrop: (files: Promise<PickedFile[]>) => void;
}

/** Returns the way to stop. Nothing is dropped on a phone. */
export const watchDrops =
  (_listener: DropListener): (() => void) =>
  () => {};
