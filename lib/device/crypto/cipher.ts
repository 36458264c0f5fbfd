import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from 'expo-crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Browsers withhold their cryptography from a page that came over plain HTTP from another machine. */
export const CAN_ENCRYPT: boolean = globalThis.isSecureContext !== false;

/** AES-256-GCM. `ciphertext` ends with the 16-byte tag. */
export interface Sealed {
  iv: Uint8Array;
  ciphertext: Uint8Array;
}

// Not getRandomBytes, which can fall back to Math.random in development.
export function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}

/** `boundTo` is the additional data, as UTF-8: the bytes open under that name and no other. */
export async function seal(plain: Uint8Array, key: Uint8Array, boundTo: string): Promise<Sealed> {
  const iv = randomBytes(IV_BYTES);
  const options = { nonce: { bytes: iv }, additionalData: new TextEncoder().encode(boundTo) };
  const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), options);
  return { iv, ciphertext: await sealed.ciphertext({ includeTag: true }) };
}

async function decrypt(
  { iv, ciphertext }: Sealed,
  key: Uint8Array,
  boundTo: string,
  output: 'bytes' | 'base64',
): Promise<Uint8Array | string | null> {
  const usableKey = await AESEncryptionKey.import(key);
  try {
    const options = { output, additionalData: new TextEncoder().encode(boundTo) };
    return await aesDecryptAsync(AESSealedData.fromParts(iv, ciphertext, TAG_BYTES), usableKey, options);
  } catch {
    return null;
  }
}

/** Null when the key or the name is wrong, or the bytes were altered. */
export async function unseal(sealed: Sealed, key: Uint8Array, boundTo: string): Promise<Uint8Array | null> {
  const plain = (await decrypt(sealed, key, boundTo, 'bytes')) as Uint8Array | null;
  // Android hands back its whole output buffer, which the system may size above the content.
  return plain && plain.subarray(0, sealed.ciphertext.length - TAG_BYTES);
}

/** As `unseal`, with the encoding done off the JavaScript thread on a phone. */
export function unsealAsBase64(sealed: Sealed, key: Uint8Array, boundTo: string): Promise<string | null> {
  return decrypt(sealed, key, boundTo, 'base64') as Promise<string | null>;
}
