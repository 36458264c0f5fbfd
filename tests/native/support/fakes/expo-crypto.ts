import { createCipheriv, createDecipheriv, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export function getRandomValues(array) {
  return randomFillSync(array);
}

export function getRandomBytes() {
  throw new Error('getRandomBytes can fall back to Math.random in development. Use getRandomValues.');
}

/** As in the library, a string is base64 and never text. */
const bytesOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

/** Every IV that has been used, and the additional data of every decryption, as text. */
export const cipherLog = { ivs: new Set(), decrypted: [] };

export class AESEncryptionKey {
  static async import(bytes) {
    if (![16, 24, 32].includes(bytes.length)) throw new Error(`A key cannot have ${bytes.length} bytes.`);
    return Object.assign(new AESEncryptionKey(), { raw: Buffer.from(bytes) });
  }
}

export class AESSealedData {
  static fromParts(iv, ciphertextWithTag, tagLength = 16) {
    const bytes = bytesOf(ciphertextWithTag);
    if (bytes.length < tagLength) throw new Error('Invalid SealedData config');
    const parts = { nonce: bytesOf(iv), body: bytes.subarray(0, -tagLength), mac: bytes.subarray(-tagLength) };
    return Object.assign(new AESSealedData(), parts);
  }

  // Both phones ignore this call's `encoding` option.
  async ciphertext({ includeTag = false } = {}) {
    return new Uint8Array(includeTag ? Buffer.concat([this.body, this.mac]) : this.body);
  }
}

export async function aesEncryptAsync(plain, { raw }, { nonce, additionalData = '' }) {
  const iv = bytesOf(nonce.bytes);
  if (cipherLog.ivs.has(iv.toString('hex'))) throw new Error('An IV was used twice.');
  cipherLog.ivs.add(iv.toString('hex'));
  const cipher = createCipheriv(`aes-${raw.length * 8}-gcm`, raw, iv).setAAD(bytesOf(additionalData));
  const body = Buffer.concat([cipher.update(bytesOf(plain)), cipher.final()]);
  return AESSealedData.fromParts(iv, Buffer.concat([body, cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ nonce, body, mac }, { raw }, { output, additionalData = '' }) {
  cipherLog.decrypted.push(bytesOf(additionalData).toString());
  const decipher = createDecipheriv(`aes-${raw.length * 8}-gcm`, raw, nonce).setAAD(bytesOf(additionalData));
  const plain = Buffer.concat([decipher.setAuthTag(mac).update(body), decipher.final()]);
  return output === 'base64' ? plain.toString('base64') : new Uint8Array(plain);
}

export function reset() {
  cipherLog.ivs.clear();
  cipherLog.decrypted.length = 0;
}
