import { ImageManipulator } from 'expo-image-manipulator';
import { shrinkPhoto } from '@/services/media/photo_source';

jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///small.${format}`, width: 2048, height: 1536 }),
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
    ImageManipulator: { manipulate: jest.fn(() => ({ renderAsync: async () => image, release() {} })) },
  };
});

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'webp'],
])('a phone decodes a large %s at the size that it sends, as %s', async (mimeType, format) => {
  const shrunk = await shrinkPhoto({
    uri: 'file:///large',
    name: 'large',
    mimeType,
    width: 12_000,
    height: 9000,
  });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///large', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(shrunk).toMatchObject({ uri: `file:///small.${format}`, mimeType: `image/${format}` });
});
