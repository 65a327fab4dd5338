import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { CameraCapture } from '@/components/media/camera_capture';
import { chooseDocument } from '@/services/device/document_source';
import { choosePhotos } from '@/services/media/photo_picker';
import { chooseVideo } from '@/services/media/video_source';
import { renderSignedIn } from '../support/render';

// Each result has the shape that its library's types give it.

const GRANTED = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };
const DENIED = { granted: false, status: 'denied', canAskAgain: false, expires: 'never' };
const BACKED_OUT = { canceled: true, assets: null };
const coded = (code, message) => Object.assign(new Error(message), { code });
const patiently = { timeout: 60_000 };

const mockCamera = { permission: GRANTED, takePictureAsync: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => mockCamera.permission },
  CameraView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => mockCamera);
    return require('react').createElement('View', { testID: 'viewfinder', ...props });
  },
}));

describe('the system pickers', () => {
  test('give photos in order, also those with no name or type, as under limited access', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [
        {
          uri: 'file:///a.heic',
          width: 3024,
          height: 4032,
          type: 'image',
          fileName: 'IMG_1.HEIC',
          mimeType: 'image/heic',
        },
        { uri: 'file:///b.jpg', width: 640, height: 480, type: null, fileName: null, assetId: null },
      ],
    });
    expect(await choosePhotos('library', 7)).toEqual([
      { uri: 'file:///a.heic', width: 3024, height: 4032, name: 'IMG_1.HEIC', mimeType: 'image/heic' },
      { uri: 'file:///b.jpg', width: 640, height: 480, name: 'photo.jpg', mimeType: 'image/jpeg' },
    ]);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7 }),
    );
  });

  test('give nothing when the person backs out', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
    for (const picker of [
      ImagePicker.launchCameraAsync,
      ImagePicker.launchImageLibraryAsync,
      getDocumentAsync,
    ])
      picker.mockResolvedValue(BACKED_OUT);
    const chosen = [choosePhotos('camera', 1), choosePhotos('library', 1), chooseVideo(), chooseDocument()];
    expect(await Promise.all(chosen)).toEqual([[], [], null, undefined]);
  });

  test('tell a denial from a failure', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED).mockResolvedValue(GRANTED);
    ImagePicker.launchCameraAsync
      .mockRejectedValueOnce(coded('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions'))
      .mockRejectedValueOnce(coded('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'Camera not available'));
    expect([await choosePhotos('camera', 1), await choosePhotos('camera', 1)]).toEqual(['denied', 'denied']);
    await expect(choosePhotos('camera', 1)).rejects.toThrow('Camera not available');
  });

  test('need the library’s permission for a video on iOS only', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(BACKED_OUT);
    expect(await chooseVideo()).toBe(Platform.OS === 'ios' ? 'denied' : null);
  });

  test('give a document whose provider knows neither its type nor its size', async () => {
    const asset = { uri: 'file:///cards.csv', name: 'cards.csv' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });
    expect(await chooseDocument()).toEqual({ ...asset, mimeType: 'application/octet-stream', bytes: 0 });
  });
});

test('the camera recovers from a denial, a failed start and a failed shot, and shoots only when ready', async () => {
  const onPhoto = jest.fn();
  const press = async (name) =>
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }, patiently));
  const viewfinder = async () => (await screen.findByTestId('viewfinder', {}, patiently)).props;
  mockCamera.permission = DENIED;
  await renderSignedIn(<CameraCapture onPhoto={onPhoto} onDone={jest.fn()} />);
  await screen.findByText('No access to the camera', {}, patiently);
  mockCamera.permission = GRANTED;
  await press(/Try again|Retry/);
  const { onMountError } = await viewfinder();
  await act(() => onMountError({ message: 'Camera is in use' }));
  await press('Retry');
  const { onCameraReady } = await viewfinder();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await act(onCameraReady);

  const shot = { uri: 'file:///shot.jpg', width: 3024, height: 4032 };
  mockCamera.takePictureAsync
    .mockRejectedValueOnce(coded('ERR_CAMERA_IMAGE_CAPTURE', 'Image could not be captured'))
    .mockResolvedValueOnce({ ...shot, format: 'jpg' });
  await press('Take photo');
  await screen.findByText('Image could not be captured', {}, patiently);
  await press('Take photo');
  expect(onPhoto.mock.calls).toEqual([[{ ...shot, name: 'photo.jpg', mimeType: 'image/jpeg' }]]);
});
