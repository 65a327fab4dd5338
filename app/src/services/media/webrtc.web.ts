import type { WebRtc } from './webrtc';

export function hasWebRtc(): boolean {
  return typeof RTCPeerConnection !== 'undefined';
}

export async function loadWebRtc(): Promise<WebRtc> {
  return { RTCPeerConnection, MediaStream, mediaDevices: navigator.mediaDevices };
}

/** A browser chooses the output itself. */
export function playAloud(): () => void {
  return () => undefined;
}
