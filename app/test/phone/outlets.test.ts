import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { saveDownload } from '@/services/device/downloads';
import { watchConnection } from '@/services/device/network';
import { printPage } from '@/services/device/printing';
import { openShareMenu, savePicture } from '@/services/device/share_outlets';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    function (folder, name) {
      return { uri: `${folder}/${name}` };
    },
    { downloadFileAsync: jest.fn(async (_url, file) => file), createDownloadTask: jest.fn() },
  ),
}));

beforeEach(() => shareAsync.mockClear());

test('the share menu gets the link where this platform reads it, and closing it is no error', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await openShareMenu('Mail day', 'https://vitrine.example.org/c/1');
  expect(share).toHaveBeenCalledWith({
    title: 'Mail day',
    [Platform.OS === 'ios' ? 'url' : 'message']: 'https://vitrine.example.org/c/1',
  });
});

test('a picture is shared as a local file, which replaces an earlier one of its name', async () => {
  await savePicture('https://vitrine.example.org/picture.jpg', 'mara.jpg');
  expect(File.downloadFileAsync.mock.lastCall[2]).toEqual({ idempotent: true });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/mara.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test.each([
  ['Unable to download a file: HTTP 500', 'could not be made'],
  ['Unable to download a file: timeout', /reach|connect/i],
])('a download that fails with "%s" says so, and shares nothing', async (message, told) => {
  File.createDownloadTask.mockReturnValue({ downloadAsync: () => Promise.reject(new Error(message)) });
  await expect(saveDownload('/me/export', 'all.zip', 'application/zip')).rejects.toThrow(told);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('closing the print dialog is no error, and a failed job is', async () => {
  for (const code of ['ERR_PRINT_INCOMPLETE', 'ERR_PRINTING_JOB_FAILED'])
    printAsync.mockRejectedValueOnce(Object.assign(new Error('Printing did not complete'), { code }));
  await expect(printPage('<head>')).resolves.toBeUndefined();
  await expect(printPage('<head>')).rejects.toMatchObject({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test.each([
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'cellular', isConnected: true, isInternetReachable: null }, true],
])('a network that is %j counts as online: %s', (state, online) => {
  const report = jest.fn();
  const stop = watchConnection(report);
  NetInfo.addEventListener.mock.lastCall[0](state);
  stop();
  expect(report.mock.calls).toEqual([[online]]);
});
