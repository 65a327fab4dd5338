import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';

// NetInfo would otherwise probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(report: (online: boolean) => void): () => void {
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false)),
    // iOS tells an app in the background nothing of a change of network.
    onForeground(() => void NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
