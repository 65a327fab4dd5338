import { NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

/** False in Expo Go, where importing react-native-webrtc throws. */
export function hasWebRtc(): boolean {
  return Boolean(NativeModules.WebRTCModule);
}

export interface WebRtc {
  RTCPeerConnection: typeof RTCPeerConnection;
  MediaStream: typeof MediaStream;
  mediaDevices: MediaDevices;
}

/** The native package follows the browser's API, so one client serves both. */
export async function loadWebRtc(): Promise<WebRtc> {
  return (await import('react-native-webrtc')) as unknown as WebRtc;
}

/**
 * An iPhone takes WebRTC for a voice call, and plays it in the earpiece. As a video call it uses the speaker or
 * headphones, until the returned function is called. Android's build plays it as media: see app.config.js.
 */
export function playAloud(): () => void {
  if (Platform.OS !== 'ios') return () => undefined;
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}
