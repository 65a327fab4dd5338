import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import ExportScreen from '@/app/imports/export_screen';
import { answerWith, renderSignedIn } from './support/render';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static createDownloadTask = jest.fn((_url, file) => ({ downloadAsync: async () => file }));
    constructor(...parts) {
      this.uri = parts.join('/');
    }
  },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a phone downloads with the session, then opens the share sheet', async () => {
  answerWith({});
  await renderSignedIn(<ExportScreen params={{}} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Download' }));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/All-collections.zip', expect.anything()),
  );
  const [url, , { headers }] = File.createDownloadTask.mock.calls[0];
  expect([url, headers]).toEqual([
    expect.stringMatching(/^http.*\/me\/export\?format=zip$/),
    { Authorization: 'Bearer token' },
  ]);
});

test("a phone prints the inventory with the server's pictures", async () => {
  answerWith({ 'GET /me/inventory': '<head></head><img src="/media/1">' });
  await renderSignedIn(<ExportScreen params={{}} />);
  await fireEvent.press(screen.getByText('Printable inventory'));
  await fireEvent.press(screen.getByRole('button', { name: 'Print or save as PDF' }));
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('<base href="http') }),
  );
});
