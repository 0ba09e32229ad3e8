import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { chooseLocale, currentLocale } from '@/platform/i18n';
import { wipeAccountData } from '@/platform/store';
import './leftovers';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
  unregisterTaskAsync: jest.fn(),
}));

test('signing out removes what an earlier run left, with no screen opened, even if one part fails', async () => {
  const folders = ['originals', 'uploads', 'waiting-frames'].map(
    (name) => new Directory(Paths.document, name),
  );
  for (const folder of folders) folder.create({ intermediates: true, idempotent: true });
  chooseLocale('ja');
  jest.spyOn(Image, 'clearDiskCache').mockRejectedValue(new Error('The disk is busy'));
  await wipeAccountData();
  expect(folders.map(({ exists }) => exists)).toEqual([false, false, false]);
  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith('leave-spot');
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
  expect(currentLocale()).toBe('en');
});
