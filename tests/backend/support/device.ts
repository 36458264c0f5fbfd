import { authorizedSender, type Tokens } from '@/lib/sync/authorized';
import { exchange } from '@/lib/sync/exchange';
import { ApiError, type Send } from '@/lib/sync/http';

import { TestDevice } from '../../store/support/device';
import { type Call, PASSWORD, type Wearer } from './server';

/** The app's own store, token handling and exchange, talking to whichever server `call` reaches at the time. */
export async function syncingDevice({ id, email }: Wearer, call: Call, now: () => number) {
  const device = await new TestDevice({ userId: id }).restart();
  Object.defineProperty(device, 'now', { get: now });
  let tokens: Tokens = { userId: id, ...(await call('POST', '/auth/login', { email, password: PASSWORD })).body };
  const ends: string[] = [];
  const sendPlainly: Send = async ({ method = 'GET', url, data, params, headers }) => {
    const { status, body } = await call(method as 'GET', `${url}?${new URLSearchParams(params)}`, data, headers as any);
    if (status >= 400) throw new ApiError(status, body.code, body.message);
    return body;
  };
  const vault = { read: async () => tokens, write: async (fresh: Tokens) => void (tokens = fresh) };
  const send = authorizedSender(sendPlainly, id, vault, (reason) => ends.push(reason));
  return Object.assign(device, { ends, sync: () => exchange(device.store, send, now) });
}
