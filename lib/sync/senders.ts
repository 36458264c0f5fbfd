/** Which server a call goes to, and the tokens that it may carry. */
import { refuseExposed } from '@/lib/device/network/network';
import { deviceSecrets } from '@/lib/device/storage/secrets';
import { SECRET_NAMES } from '@/lib/store/keys';
import { BUILT_IN_SERVER, homeOf, saveHome } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';

import type { TokenVault } from './authorized';
import { ApiError, type Send, senderOver } from './http';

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
    return senderOver(server)(request);
  };
}

/** Two phones with the same tokens would end each other's sign-in, so a copy of this phone signs in for itself. */
export const tokenVault: TokenVault = {
  read: async () => JSON.parse((await deviceSecrets.read(SECRET_NAMES.tokens)) ?? 'null'),
  async write(tokens, deviceProof) {
    await deviceSecrets.write(SECRET_NAMES.tokens, JSON.stringify(tokens));
    // A sign-in from 1.0.0 gets its proof only with a refresh.
    const user = useTracker.getState().account?.user;
    if (deviceProof && user?.id === tokens.userId) {
      const home = await homeOf(user);
      if (!home.deviceProof) await saveHome(user, { ...home, deviceProof });
    }
  },
};

export function forgetTokens(): Promise<void> {
  return deviceSecrets.remove(SECRET_NAMES.tokens);
}
