import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import GoLiveScreen from '@/app/live/go_live_screen';
import { LiveStage } from '@/components/live/live_stage';
import { StoryCapture } from '@/components/stories/story_capture';
import { askForVideo } from '@/hooks/media/videos';
import { answerWith, me, renderSignedIn } from './support/render';

const mockPhone = {
  camera: true,
  microphone: true,
  peers: [],
  track: { stop: jest.fn() },
  recordAsync: jest.fn(),
};

jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    Camera: {
      requestCameraPermissionsAsync: async () => ({ granted: true }),
      requestMicrophonePermissionsAsync: async () => ({ granted: mockPhone.microphone }),
    },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ recordAsync: mockPhone.recordAsync, stopRecording() {} }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
  RTCView: ({ streamURL }) => require('react').createElement('View', { testID: streamURL }),
  mediaDevices: {
    getUserMedia: async () => ({
      toURL: () => 'own-camera',
      getTracks: () => [mockPhone.track],
      getVideoTracks: () => (mockPhone.camera ? [mockPhone.track] : []),
    }),
  },
  MediaStream: function (tracks) {
    return { toURL: () => 'their-camera', getAudioTracks: () => tracks };
  },
  RTCPeerConnection: function () {
    const peer = {
      addTransceiver: jest.fn(),
      createOffer: async () => ({ sdp: 'offer' }),
      setLocalDescription() {},
      setRemoteDescription: jest.fn(),
      close: jest.fn(),
    };
    mockPhone.peers.push(peer);
    return peer;
  },
}));

const patiently = { timeout: 60_000 };
const serverIn = (mode) => ({ 'GET /server': { mode }, 'GET /lives/relay': { available: true } });

beforeEach(() => {
  mockPhone.microphone = true;
  mockPhone.camera = true;
  mockPhone.peers = [];
  NativeModules.WebRTCModule = undefined;
});

test("a phone's picker gives milliseconds: 60,000 pass and 61,000 do not", async () => {
  const pick = (duration) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///clip.mov', duration }],
    });
    return askForVideo();
  };
  expect(await pick(60_000)).toMatchObject({ durationS: 60 });
  await expect(pick(61_000)).rejects.toThrow('lasts 61 seconds');
});

test('a video story needs the microphone, and records for at most 15 seconds', async () => {
  const onCapture = jest.fn();
  mockPhone.microphone = false;
  mockPhone.recordAsync.mockResolvedValue({ uri: 'file:///story.mp4' });
  await renderSignedIn(<StoryCapture onCapture={onCapture} />);
  await fireEvent.press(screen.getByRole('radio', { name: /Video/ }));
  await screen.findByRole('button', { name: 'Open settings' }, patiently);
  await fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  mockPhone.microphone = true;
  await fireEvent.press(screen.getByRole('radio', { name: /Video/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Record', disabled: false }, patiently));
  expect(mockPhone.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ maxDuration: 15 }));
  expect(onCapture).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'video', uri: 'file:///story.mp4' }),
  );
});

test.each([
  ['lan', 'Test clip'],
  ['deployment', 'Live is unavailable'],
])('without WebRTC, as in Expo Go, %s mode shows "%s"', async (mode, label) => {
  answerWith(serverIn(mode));
  await renderSignedIn(<GoLiveScreen />);
  expect(await screen.findByText(label, {}, patiently)).toBeOnTheScreen();
});

test('a development build publishes its camera, and frees it on leaving', async () => {
  NativeModules.WebRTCModule = {};
  answerWith({
    ...serverIn('lan'),
    'POST /lives/l/publish': ({ data }) => ({ sdp: `answer to ${JSON.parse(data).sdp}` }),
  });
  const live = { id: 'l', hostId: me.id, source: 'camera', viewerCount: 0, viewerPeak: 0 };
  await renderSignedIn(<LiveStage live={live} isHost />);
  await screen.findByTestId('own-camera', {}, patiently);
  await waitFor(
    () =>
      expect(mockPhone.peers[0].setRemoteDescription).toHaveBeenCalledWith({
        type: 'answer',
        sdp: 'answer to offer',
      }),
    patiently,
  );
  await screen.unmount();
  await waitFor(() => expect(mockPhone.track.stop).toHaveBeenCalled(), patiently);
  expect(mockPhone.peers[0].close).toHaveBeenCalled();
});

test('a host whose phone gives sound but no camera is asked for it, and publishes nothing', async () => {
  NativeModules.WebRTCModule = {};
  mockPhone.camera = false;
  answerWith(serverIn('lan'));
  await renderSignedIn(
    <LiveStage live={{ id: 'l', source: 'camera', viewerCount: 0, viewerPeak: 0 }} isHost />,
  );
  await screen.findByText('No access to the camera', {}, patiently);
  expect(mockPhone.peers).toEqual([]);
});

test("a viewer's iPhone plays the live as a video call, until they leave", async () => {
  NativeModules.WebRTCModule = {};
  answerWith({ ...serverIn('lan'), 'POST /lives/l/watch': { sdp: 'answer' } });
  await renderSignedIn(<LiveStage live={{ id: 'l', source: 'camera', viewerCount: 1 }} isHost={false} />);
  await waitFor(() => expect(mockPhone.peers[0].setRemoteDescription).toHaveBeenCalled(), patiently);
  const sound = { kind: 'audio' };
  await act(() => mockPhone.peers[0].ontrack({ track: sound }));
  await screen.findByTestId('their-camera', {}, patiently);
  expect(sound.enabled).toBe(true);

  const calls = Platform.OS === 'ios' ? [[{ media: 'video' }]] : [];
  expect([InCallManager.start.mock.calls, InCallManager.stop.mock.calls]).toEqual([calls, []]);
  await screen.unmount();
  await waitFor(() => expect(InCallManager.stop).toHaveBeenCalledTimes(calls.length), patiently);
});
