import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
