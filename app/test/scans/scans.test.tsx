import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { boxQuad, turnQuad } from '@vitrine/domain/collections/quads';
import { writeOutlines } from '@vitrine/domain/collections/scans';
import { BarcodeButton } from '@/components/scans/barcode_button';
import { CutEditor } from '@/components/scans/cut_editor';
import { OwnedMatch } from '@/components/scans/owned_match';
import { answerWith, renderSignedIn } from '../support/render';

jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///frame.jpg', width: 800, height: 600 }),
      }));
      return createElement(require('react-native').View, { testID: 'camera', ...props });
    },
  };
});

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  [
    'adds the add-on that the server reads',
    { 'POST /scans/barcode': { code: '03600029145200111' } },
    '03600029145200111',
  ],
  ['gives the main code when offline', {}, '036000291452'],
])("a phone's scanner %s", async (_, routes, expected) => {
  answerWith(routes);
  const onCode = jest.fn();
  await renderSignedIn(<BarcodeButton onCode={onCode} />);
  await press('Scan a barcode');
  await fireEvent(await screen.findByTestId('camera', {}, { timeout: 60_000 }), 'cameraReady');
  for (let frame = 0; frame < 4; frame++)
    await fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: '0036000291452' });
  await waitFor(() => expect(onCode.mock.calls).toEqual([[expected]]), { timeout: 60_000 });
});

test('a match is offered, and nothing is written unasked', async () => {
  const item = {
    id: 'a',
    title: 'Reef King',
    category: 'comics',
    condition: 'good',
    quantity: 3,
    details: { variant: 'Foil' },
  };
  const match = { item, verdict: 'owned', by: 'title', photoUrl: null, collectionName: 'Doubles' };
  const requests = answerWith({ 'POST /items/matches': { matches: [match], unreadPhotos: 0 } });
  const [onIdentical, onDifferentCopy] = [jest.fn(), jest.fn()];
  await renderSignedIn(<OwnedMatch title="Reef King" {...{ onIdentical, onDifferentCopy }} />);
  await screen.findByText('Good · Foil · ×3 in Doubles', {}, { timeout: 60_000 });
  await press('A different copy');
  expect(onDifferentCopy).toHaveBeenCalledWith(item);
  expect(onIdentical).not.toHaveBeenCalled();
  expect(screen.queryByText('You may own this')).toBeNull();
  expect(requests).toHaveLength(1);
});

test('only changed cuts are made again, and they keep their order', async () => {
  const cuts = [0.1, 0.4, 0.7].map((left, at) => ({
    corners: boxQuad(left, 0.2, left + 0.2, 0.8),
    url: `/cut/${at}`,
  }));
  const file = { uri: 'file:///page.jpg', name: 'page.jpg', mimeType: 'image/jpeg', width: 900, height: 600 };
  const requests = answerWith({ 'POST /scans': { cuts: [{ url: '/turned' }] } });
  const onDone = jest.fn();
  await renderSignedIn(
    <CutEditor page={{ ...file, cuts, file, shown: file.uri }} onRetake={jest.fn()} onDone={onDone} />,
  );
  for (const name of [
    'Outline 1',
    'Rotate this cut',
    'Outline 2',
    'Remove this cut',
    'Lay a 3×3 grid',
    'Undo',
    'Use 2 cuts',
  ])
    await press(name);
  await waitFor(() => expect(onDone).toHaveBeenCalledWith([{ url: '/turned' }, cuts[2]]), {
    timeout: 60_000,
  });
  expect(requests[0].params).toEqual({ outlines: writeOutlines([turnQuad(cuts[0].corners)]) });
});
