import { liveRoutes } from '@vitrine/domain/social/live';
import { isRefusal } from '@/utils/request_error';
import { call } from '@/services/api/http';
import { loadWebRtc, playAloud } from './webrtc';

const RETRY_MS = 1000;
const LOST_STATES = ['disconnected', 'failed', 'closed'];
const CAMERA = { audio: true, video: { facingMode: 'environment', width: 1280, height: 720, frameRate: 30 } };

export interface StreamWatcher {
  /** Ends the stream, and frees the camera. */
  signal: AbortSignal;
  onStream(stream: MediaStream): void;
  onConnected(connected: boolean): void;
}

/** Connects again after every drop, until it is aborted or refused for good. */
async function stayConnected(
  role: 'publish' | 'watch',
  id: string,
  { signal, onConnected }: StreamWatcher,
  prepare: (peer: RTCPeerConnection) => void,
): Promise<void> {
  const { RTCPeerConnection } = await loadWebRtc();
  while (!signal.aborted) {
    const peer = new RTCPeerConnection({});
    let hangUp = (): void => undefined;
    const lost = new Promise<void>((resolve) => (hangUp = resolve));
    signal.addEventListener('abort', hangUp);
    peer.onconnectionstatechange = () => {
      onConnected(peer.connectionState === 'connected');
      if (LOST_STATES.includes(peer.connectionState)) hangUp();
    };
    try {
      prepare(peer);
      // The relay's answer names its own address, so the offer need not wait for candidates.
      const offer = await peer.createOffer();
      await peer.setLocalDescription(offer);
      const { sdp } = await call(
        liveRoutes[role],
        { params: { id }, body: { sdp: offer.sdp ?? '' } },
        { signal },
      );
      await peer.setRemoteDescription({ type: 'answer', sdp });
      await lost;
    } catch (error) {
      if (isRefusal(error) && error.body.code !== 'not_streaming') throw error;
    } finally {
      signal.removeEventListener('abort', hangUp);
      peer.close();
    }
    if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}

export async function publishCamera(liveId: string, watcher: StreamWatcher): Promise<void> {
  const camera = await (await loadWebRtc()).mediaDevices.getUserMedia(CAMERA);
  try {
    // Where a browser refuses, a phone leaves out the one track that it may not have.
    if (camera.getVideoTracks().length === 0)
      throw Object.assign(new Error('The camera was denied.'), { name: 'NotAllowedError' });
    watcher.onStream(camera);
    await stayConnected('publish', liveId, watcher, (peer) => {
      for (const track of camera.getTracks())
        peer.addTransceiver(track, { direction: 'sendonly', streams: [camera] });
    });
  } finally {
    for (const track of camera.getTracks()) track.stop();
  }
}

export async function watchStream(liveId: string, watcher: StreamWatcher): Promise<void> {
  const { MediaStream } = await loadWebRtc();
  const restoreSound = playAloud();
  await stayConnected('watch', liveId, watcher, (peer) => {
    const tracks: MediaStreamTrack[] = [];
    for (const kind of ['video', 'audio']) peer.addTransceiver(kind, { direction: 'recvonly' });
    peer.ontrack = ({ track }) => {
      tracks.push(track);
      watcher.onStream(new MediaStream(tracks));
    };
  }).finally(restoreSound);
}
