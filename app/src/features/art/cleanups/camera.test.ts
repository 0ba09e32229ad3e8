import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { recoverPhoto, takePhoto } from './camera';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a small copy is sent, and neither it nor the original stays on the phone', async () => {
  const [shot, small] = [new File(Paths.cache, 'shot.jpg'), new File(Paths.cache, 'small.jpg')];
  await shot.write('large');
  await small.write('small');
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: async () => small }) }));
  ImageManipulator.manipulate.mockReturnValue({ resize });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: shot.uri, width: 3000, height: 4000 }] });
  expect(String.fromCharCode(...(await takePhoto()))).toBe('small');
  expect(resize).toHaveBeenCalledWith({ width: 960 });
  expect([shot.exists, small.exists]).toEqual([false, false]);
});

test('a refused permission is told apart from a closed camera', async () => {
  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await takePhoto(), await takePhoto()]).toEqual(['denied', 'cancelled']);
});

test('a photo taken while the app was ended comes back once, and a recording is left to its owner', async () => {
  const [shot, small] = [new File(Paths.cache, 'shot.jpg'), new File(Paths.cache, 'small.jpg')];
  await shot.write('large');
  await small.write('small');
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: async () => ({ saveAsync: async () => small }) }),
  });
  getPendingResultAsync.mockResolvedValue({
    assets: [{ type: 'image', uri: shot.uri, width: 3000, height: 4000 }],
  });
  expect(await recoverPhoto()).toBeNull();
  expect(getPendingResultAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // The camera opens, and never answers this run of the app.
  await new Promise((opened) => {
    launchCameraAsync.mockImplementation(() => new Promise(opened));
    void takePhoto();
  });
  expect(String.fromCharCode(...(await recoverPhoto()))).toBe('small');
  expect([await recoverPhoto(), shot.exists]).toEqual([null, false]);
});
