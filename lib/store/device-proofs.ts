/**
 * A proof shows its server that this device has been signed in to an unconfirmed account, so that a first code keeps
 * that account. It names nobody and opens nothing without the code, so it may outlast a sign-out.
 */
import { secrets } from '@/lib/device/secrets';
import { MAX_DEVICE_PROOFS } from '@/lib/domain/account';

import { SECRET_NAMES } from './keys';
import { type AccountHome, heldAccounts } from './owners';

async function keptProofs(): Promise<AccountHome[]> {
  return JSON.parse((await secrets.read(SECRET_NAMES.deviceProofs)) ?? '[]');
}

export async function keepDeviceProof(home: AccountHome): Promise<void> {
  if (!home.deviceProof) return;
  const others = (await keptProofs()).filter(({ deviceProof }) => deviceProof !== home.deviceProof);
  await secrets.write(SECRET_NAMES.deviceProofs, JSON.stringify([home, ...others].slice(0, MAX_DEVICE_PROOFS)));
}

export async function deviceProofsFor(server: string): Promise<string[]> {
  const homes = [...(await heldAccounts()), ...(await keptProofs())].filter((home) => home.server === server);
  return homes.flatMap(({ deviceProof }) => deviceProof ?? []).slice(0, MAX_DEVICE_PROOFS);
}
