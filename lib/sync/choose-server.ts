import { z } from 'zod';

import { keyValue } from '@/lib/device/storage/key-value';
import { SERVER_PRODUCT, serverName } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { Refusal } from '@/lib/domain/records/records';
import { originsFor } from '@/lib/domain/account/server-address';
import { SECOND } from '@/lib/domain/time/units';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { homeOf, saveHome } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';

import type { ApiError } from './http';
import { senderTo } from './senders';
import { changeSignIn, endSignIn } from './signed-in';

const CHECK_TIMEOUT = 8 * SECOND;
const serverSchema = z.object({ product: z.literal(SERVER_PRODUCT) });

function faultAt(origin: string): Promise<ApiError | null> {
  return senderTo(origin)({ url: '/auth/server', reply: serverSchema, timeout: CHECK_TIMEOUT }).then(
    () => null,
    (error: ApiError) => error,
  );
}

function describeFaults(origin: string, faults: ApiError[]): string {
  const name = serverName(origin);
  const answer = faults.find(({ code }) => code !== 'unreachable');
  if (!answer)
    return origin.startsWith('https:')
      ? t(
          'Nothing answered at {name}. Check the spelling and your connection. The server also needs a valid HTTPS certificate.',
          { name },
        )
      : t(
          'Nothing answered at {name}. Check that this phone is on the same network and may use it, and that the server was started with HOST=0.0.0.0.',
          { name },
        );
  if (answer.code === 'not_found')
    return t('The server at {name} is an older release. It needs updating first.', { name });
  if (answer.code === 'rate_limited') return answer.message;
  if ((answer.status ?? 0) >= 500) return t('The server at {name} has a problem. Try again in a moment.', { name });
  return t('Something answered at {name}, but not an Aligner Tracker server. Check the address and its port.', {
    name,
  });
}

/** The origin of the server that the wearer means. Refuses with the cause when there is none. */
export async function findServer(typed: string): Promise<string> {
  const origins = originsFor(typed);
  const checks = origins.map(faultAt);
  const faults: ApiError[] = [];
  for (const [index, check] of checks.entries()) {
    const fault = await check;
    if (!fault) return origins[index];
    faults.push(fault);
  }
  throw new Refusal(describeFaults(origins[origins.length - 1], faults));
}

/** Tokens stay with the server that gave them, so a wearer who is signed in signs in again. Their records follow. */
export async function chooseServer(origin: string): Promise<void> {
  const { account, server } = useTracker.getState();
  if (account?.user && origin !== server) {
    await saveHome(account.user, { ...(await homeOf(account.user)), isLeaving: true });
    await endSignIn(account.user.id, 'expired');
  }
  await changeSignIn(() => keyValue.write([[STORAGE_KEYS.server, origin]]));
}
