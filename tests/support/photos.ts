import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { hashRaw } from '@node-rs/argon2';

import type { Change } from '@/lib/domain/records/entities';
import type { Photo, PhotoKey } from '@/lib/domain/records/photos';

import fixture from '../fixtures/encrypted-photo-1.json';

// The photo format, written again with Node's own crypto, so that the app is checked against more than itself.

export const PASSPHRASE = 'seven quiet herons';

const TAG_BYTES = 16;
const bytesOf = (base64: string): Buffer => Buffer.from(base64, 'base64');

function encrypt(plain: Buffer, key: Buffer, id: string): { ivB64: string; ciphertext: Buffer } {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(id));
  const ciphertext = Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { ivB64: iv.toString('base64'), ciphertext };
}

export function decrypt(ciphertext: Uint8Array, key: Buffer, ivB64: string, id: string): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, bytesOf(ivB64)).setAAD(Buffer.from(id));
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final()]);
}

/** The library's default is Argon2id. */
function wrappingKey(passphrase: string, costs: Omit<PhotoKey, 'wrappedB64' | 'ivB64'>): Promise<Buffer> {
  return hashRaw(passphrase.normalize('NFKC'), {
    salt: bytesOf(costs.saltB64),
    memoryCost: costs.memoryKiB,
    timeCost: costs.passes,
    parallelism: costs.lanes,
    outputLen: 32,
  });
}

export async function unwrapKey({ id, data }: { id: string; data: PhotoKey }, passphrase: string): Promise<Buffer> {
  return decrypt(bytesOf(data.wrappedB64), await wrappingKey(passphrase, data), data.ivB64, id);
}

interface TestKey {
  id: string;
  key: Buffer;
  change: Change;
}

export async function newPhotoKey(passphrase = PASSPHRASE): Promise<TestKey> {
  const [id, key] = [randomUUID(), randomBytes(32)];
  const costs = { saltB64: randomBytes(16).toString('base64'), memoryKiB: 19_456, passes: 2, lanes: 1 };
  const { ivB64, ciphertext } = encrypt(key, await wrappingKey(passphrase, costs), id);
  const data = { ...costs, ivB64, wrappedB64: ciphertext.toString('base64') };
  return { id, key, change: { entity: 'PhotoKey', id, data } };
}

export interface TestPhoto {
  id: string;
  ciphertext: Buffer;
  change: Change;
}

export function sealedPhoto(jpeg: Buffer, { id: keyId, key }: TestKey, fields: Partial<Photo> = {}): TestPhoto {
  const id = randomUUID();
  const { ivB64, ciphertext } = encrypt(jpeg, key, id);
  const usual = { stageNumber: 1, takenAt: '2027-01-01T09:00:00.000Z', width: 1080, height: 1440 };
  const data = { ...usual, mediaKey: id, ivB64, keyId, ...fields };
  return { id, ciphertext, change: { entity: 'Photo', id, data } };
}

/** What release 1.0 wrote. Its passphrase changes under NFKC. */
export const FIXTURE = {
  passphrase: fixture.passphrase,
  jpegSha256: fixture.jpegSha256,
  photoKey: fixture.photoKey as Change & { data: PhotoKey },
  photo: { id: fixture.photo.id, change: fixture.photo as Change, ciphertext: bytesOf(fixture.ciphertextB64) },
};
