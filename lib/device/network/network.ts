import NetInfo from '@react-native-community/netinfo';

// By default netinfo tests the connection against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasConnected: boolean | null = null;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasConnected === false) listener();
    wasConnected = isConnected;
  });
}
