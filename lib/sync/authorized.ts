import { signInReplySchema } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';

import { ApiError, type ApiRequest, type Send } from './http';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens, deviceProof?: string): Promise<void>;
}

export type SignInEnd = 'expired' | 'deleted';

const renewedTokensSchema = signInReplySchema.omit({ user: true });

/** Only our own server's 401 counts: a proxy's or a hotel portal's says nothing about the sign-in. */
function isRefusedToken(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'unexpected_reply';
}

/** Sends as one user and no other. A 401 gets one refresh, which parallel calls share. */
export function authorizedSender(
  send: Send,
  userId: string,
  vault: TokenVault,
  onEnd: (reason: SignInEnd) => void,
): Send {
  let refreshing: Promise<Tokens> | null = null;

  // Read for each call, as another tab may have rotated them or signed in as someone else.
  async function ownTokens(): Promise<Tokens> {
    const tokens = await vault.read();
    if (tokens?.userId === userId) return tokens;
    if (!tokens) onEnd('expired');
    throw new ApiError(null, 'signed_out', t('You are signed out. Sign in again to continue.'));
  }

  async function refresh(refused: Tokens): Promise<Tokens> {
    const current = await ownTokens();
    if (current.accessToken !== refused.accessToken) return current;
    try {
      const data = { refreshToken: current.refreshToken };
      const { accessToken, refreshToken, deviceProof } = await send({
        method: 'POST',
        url: '/auth/refresh',
        data,
        reply: renewedTokensSchema,
      });
      const latest = await ownTokens();
      // A password change brought a new sign-in meanwhile, and the one that was refreshed is about to end.
      if (latest.refreshToken !== current.refreshToken) return latest;
      await vault.write({ userId, accessToken, refreshToken }, deviceProof);
      return { userId, accessToken, refreshToken };
    } catch (error) {
      if (!isRefusedToken(error)) throw error;
      const latest = await ownTokens();
      if (latest.refreshToken !== current.refreshToken) return latest;
      onEnd('expired');
      throw error;
    }
  }

  async function sendWithRefresh<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const sendAs = ({ accessToken }: Tokens): Promise<Reply> =>
      send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
    const tokens = await ownTokens();
    try {
      return await sendAs(tokens);
    } catch (error) {
      if (!isRefusedToken(error) || (error as ApiError).code === 'wrong_code') throw error;
      refreshing ??= refresh(tokens).finally(() => (refreshing = null));
      return sendAs(await refreshing);
    }
  }

  return (request) =>
    sendWithRefresh(request).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 410 && error.code === 'account_deleted') onEnd('deleted');
      throw error;
    });
}
