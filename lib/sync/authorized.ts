import { signInReplySchema } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';

import { ApiError, type ApiRequest, posting, saysDeleted, type Send } from './http';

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
function isRefusedToken(error: unknown): error is ApiError {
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
    const data = { refreshToken: current.refreshToken };
    const reply = await send(posting('/auth/refresh', data, renewedTokensSchema)).catch((error: unknown) =>
      isRefusedToken(error) ? error : Promise.reject(error),
    );
    const latest = await ownTokens();
    // Another tab refreshed meanwhile, or a password change brought a new sign-in. Either outranks this answer.
    if (latest.refreshToken !== current.refreshToken) return latest;
    if (reply instanceof ApiError) {
      onEnd('expired');
      throw reply;
    }
    const { deviceProof, ...renewed } = reply;
    await vault.write({ userId, ...renewed }, deviceProof);
    return { userId, ...renewed };
  }

  async function sendWithRefresh<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const sendAs = ({ accessToken }: Tokens): Promise<Reply> =>
      send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
    const tokens = await ownTokens();
    try {
      return await sendAs(tokens);
    } catch (error) {
      if (!isRefusedToken(error) || error.code === 'wrong_code') throw error;
      refreshing ??= refresh(tokens).finally(() => (refreshing = null));
      return sendAs(await refreshing);
    }
  }

  return (request) =>
    sendWithRefresh(request).catch((error: unknown) => {
      if (saysDeleted(error)) onEnd('deleted');
      throw error;
    });
}
