/**
 * A proof shows its server that this device has been signed in to an unconfirmed account, so that a first code keeps
 * that account. It names nobody and opens nothing without the code, so it may outlast a sign-out.
 */
import { secrets } from '@/lib/device/storage/secrets';
import { MAX_DEVICE_PROOFS } from '@/lib/domain/account/account';

import { SECRET_NAMES } from './keys';
import { type AccountHome, heldAccounts } from './owners';

async function keptProofs(): Promise<AccountHome[]> {
  return JSON.parse((await secrets.read(SECRET_NAMES.deviceProofs)) ?? '[]');
}

export async function keepDeviceProof({ server, deviceProof }: AccountHome): Promise<void> {
  if (!deviceProof) return;
  try {
    const proofs = [
      { server, deviceProof },
      ...(await keptProofs()).filter((kept) => kept.deviceProof !== deviceProof),
    ];
    await secrets.write(SECRET_NAMES.deviceProofs, JSON.stringify(proofs.slice(0, MAX_DEVICE_PROOFS)));
  } catch {
    // A first code then needs the password too, which is no reason to leave the records on the device.
  }
}

export async function deviceProofsFor(server: string): Promise<string[]> {
  const homes = [...(await heldAccounts()), ...(await keptProofs())].filter((home) => home.server === server);
  return homes.flatMap(({ deviceProof }) => deviceProof ?? []).slice(0, MAX_DEVICE_PROOFS);
}
