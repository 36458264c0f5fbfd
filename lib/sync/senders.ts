import { refuseExposed } from '@/lib/device/network/server-address';
import { BUILT_IN_SERVER } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';

import { ApiError, createHttp, type Send, senderOver } from './http';

export function currentServer(): string {
  return useTracker.getState().server ?? BUILT_IN_SERVER;
}

/** Sends with no token. The phones allow plain HTTP to any host, so every call is checked here, a suggested server's too. */
export function senderTo(server: string): Send {
  return async (request) => {
    try {
      refuseExposed(server);
    } catch (error) {
      throw new ApiError(null, 'exposed_server', (error as Error).message);
    }
    return senderOver(createHttp(server))(request);
  };
}
