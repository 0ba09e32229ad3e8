import type { Position } from '@surf/core/common';
import { MAX_CLIP_S } from '@surf/core/clips';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { takePendingCapture } from '@/platform/pending-capture';
import { currentPosition } from '@/platform/position';
import type { LocalFile } from './files';
import { chooseFromLibrary } from './library';
import { secureRecording } from './recordings';

export interface PickedFile extends LocalFile {
  /** What the device knew when it had just recorded the file. */
  capture?: { endedAt: Date; position: Position | null };
}

/** A file, or the path of a file or folder that could not be opened. */
export type Picked = PickedFile | { unopened: string };

export const canRecord: boolean = true;
export const canChooseFolder: boolean = false;

export const chooseVideos = (): Promise<Picked[]> => chooseFromLibrary();

/** A phone has no folders to choose. */
export const chooseFolder = chooseVideos;

async function recorded({ uri, fileName }: ImagePicker.ImagePickerAsset, endedAt: Date): Promise<PickedFile> {
  const { name, size } = new File(uri);
  const file = await secureRecording({ uri, name: fileName ?? name, size });
  return { ...file, capture: { endedAt, position: await currentPosition() } };
}

export async function recordVideo(): Promise<PickedFile[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await ImagePicker.launchCameraAsync({
    mediaTypes: 'videos',
    videoMaxDuration: MAX_CLIP_S - 1,
    // Anything else makes iOS hand over a smaller re-encoding with its tags dropped.
    allowsEditing: false,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
  });
  return assets?.[0] ? [await recorded(assets[0], new Date())] : [];
}

/** The recording that the camera was making when the system killed the app. It ends as the app starts again. */
export async function recoverRecording(): Promise<PickedFile | null> {
  const asset = await takePendingCapture('video');
  return asset && recorded(asset, new Date());
}

interface DropListener {
  onHover: (over: boolean) => void;
  onDrop: (files: Promise<Picked[]>) => void;
}

/** Returns the way to stop. Nothing is dropped on a phone. */
export const watchDrops =
  (_listener: DropListener): (() => void) =>
  () => {};
