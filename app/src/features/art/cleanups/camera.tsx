import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { takePendingCapture } from '@/platform/pending-capture';
import { accountStore } from '@/platform/store';
import { PHOTO_QUALITY, sendingSize, type Capture, type Jpeg } from './photo-size';

const useCamera = accountStore('cleanup-camera', { isOpen: false });

/** A small JPEG with no location in it. The camera's files are deleted. */
async function smallCopy(shot: ImagePickerAsset): Promise<Jpeg> {
  const files = [new File(shot.uri)];
  try {
    const image = await ImageManipulator.manipulate(shot.uri)
      .resize({ width: sendingSize(shot).width })
      .renderAsync();
    const small = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri);
    files.push(small);
    return await small.bytes();
  } finally {
    for (const file of files) file.delete();
  }
}

/** Nothing goes to the camera roll, and nothing can be chosen from it. */
export async function takePhoto(): Promise<Capture> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  useCamera.setState({ isOpen: true });
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' }).finally(() =>
    useCamera.setState({ isOpen: false }),
  );
  return assets?.[0] ? smallCopy(assets[0]) : 'cancelled';
}

/** The photo that was taken while Android had ended the app behind the camera, if that was open for a clean-up. */
export async function recoverPhoto(): Promise<Jpeg | null> {
  if (!useCamera.getState().isOpen) return null;
  useCamera.setState({ isOpen: false });
  const shot = await takePendingCapture('image');
  return shot ? smallCopy(shot) : null;
}

/** A phone has a camera screen of its own. */
export const Viewfinder = (): ReactNode => null;
