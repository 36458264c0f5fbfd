import assert from 'node:assert/strict';
import { test } from 'node:test';

import { authorizedSender } from '@/lib/sync/authorized';
import { ApiError } from '@/lib/sync/http';

test('a refresh that answers after a password change does not put the old sign-in back', async () => {
  const changed = { userId: 'me', accessToken: 'changed', refreshToken: 'changed' };
  let tokens = { userId: 'me', accessToken: 'expired', refreshToken: 'old' };
  async function server({ url, headers }: any): Promise<any> {
    if (url === '/auth/refresh') {
      tokens = changed;
      return { accessToken: 'refreshed', refreshToken: 'refreshed' };
    }
    if (headers.Authorization === 'Bearer expired') throw new ApiError(401, 'signed_out', 'Sign in again.');
    return headers.Authorization;
  }
  const vault = { read: async () => tokens, write: async (fresh) => void (tokens = fresh) };
  const send = authorizedSender(server, 'me', vault, assert.fail);
  assert.deepEqual([await send({}), tokens], ['Bearer changed', changed]);
});
