import NetInfo from '@react-native-community/netinfo';

export { refuseExposed } from '@/lib/domain/account/server-address';

/** The server that this build suggests until the wearer chooses one. */
export const SUGGESTED_SERVER: string | null = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || null;

export const CAN_CHOOSE_SERVER: boolean = true;

// By default netinfo tests the connection against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasConnected: boolean | null = null;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasConnected === false) listener();
    wasConnected = isConnected;
  });
}
