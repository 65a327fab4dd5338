import { NativeModules } from 'react-native';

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
