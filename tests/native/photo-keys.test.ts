import { createHash } from 'node:crypto';

import { addPhotosFrom } from '@/lib/photos/intake';
import { needsPassphrase, setPassphrase, unlockKeys } from '@/lib/photos/keyring';
import { signOut } from '@/lib/sync/account';
import { syncNow } from '@/lib/sync/signed-in';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, unwrapKey } from '../support/photos';
import { picker } from './support/fakes/expo-image-picker';
import { keystore } from './support/fakes/expo-secure-store';
import { server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';
import { addPhoto, keyring, onServer, pass, picture, startOnline, store, storedFiles } from './support/photos';

const SMILE = { pixels: 'a smile', width: 10, height: 10 };

async function shoot() {
  picker.chosen = [SMILE];
  await addPhotosFrom(store(), 'camera');
  await pass();
  return records().Photo.rows()[0];
}

describe('keys', () => {
  test("release 1.0's photo, made in a browser, opens with its passphrase and no other", async () => {
    await signInOnline();
    const { photoKey, photo, passphrase, jpegSha256 } = FIXTURE;
    await server.push([photoKey, photo.change]);
    await syncNow();
    await expect(unlockKeys(store(), PASSPHRASE)).rejects.toThrow('does not unlock');
    await expect(picture(photo.id)).rejects.toMatchObject({ obstacle: 'locked' });
    await unlockKeys(store(), passphrase);
    await expect(picture(photo.id)).rejects.toMatchObject({ obstacle: 'not-uploaded' });
    await server.call('PUT', `/media/${photo.id}`, new Uint8Array(photo.ciphertext));
    const digest = createHash('sha256').update(await picture(photo.id));
    expect(digest.digest('hex')).toBe(jpegSha256);
  });

  test('a keystore that cannot be read never gets a new key', async () => {
    await signIn();
    const { id } = await addPhoto();
    keystore.broken = true;
    await expect(setPassphrase(store(), 'another passphrase')).rejects.toThrow();
    keystore.broken = false;
    expect(records().PhotoKey.rows()).toHaveLength(1);
    expect(String(await picture(id))).toContain('a smile');
  });

  test('a first photo is encrypted and stored before any passphrase, which later wraps the same key', async () => {
    await startOnline();
    const { id, data } = await shoot();
    expect([storedFiles().length, storedFiles()[0].includes('a smile'), records().PhotoKey.rows()]).toEqual([
      1,
      false,
      [],
    ]);
    expect([await onServer(id), await needsPassphrase(store())]).toEqual([storedFiles()[0], true]);
    await setPassphrase(store(), PASSPHRASE);
    const key = await unwrapKey(records().PhotoKey.get(data.keyId), PASSPHRASE);
    expect(String(decrypt(storedFiles()[0], key, data.ivB64, id))).toContain('a smile');
    expect(await needsPassphrase(store())).toBe(false);
  });

  test('a photo with no passphrase counts against signing out while the keystore cannot be read', async () => {
    await startOnline();
    await shoot();
    keystore.broken = true;
    expect(await needsPassphrase(store())).toBe(true);
    keystore.broken = false;
  });

  test("a photo taken before unlocking comes under the account's passphrase", async () => {
    await signIn();
    await seed([(await newPhotoKey()).change]);
    const { data } = await shoot();
    await unlockKeys(store(), PASSPHRASE);
    const key = await unwrapKey(records().PhotoKey.get(data.keyId), PASSPHRASE);
    expect(key.toString('base64')).toBe((await keyring())[data.keyId]);
  });

  test('signing out wipes photos and keys, also a key still being derived', async () => {
    await signIn();
    await addPhoto();
    const late = setPassphrase(store(), 'another passphrase').catch((error) => error.message);
    await signOut();
    expect(await late).toMatch(/signed out/);
    expect([storedFiles(), [...keystore.entries.keys()]]).toEqual([[], []]);
  });
});
