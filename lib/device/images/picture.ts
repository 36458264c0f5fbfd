import { type Sealed, unsealAsBase64 } from '../crypto/cipher';

/** A decrypted JPEG, in the form that this platform draws from memory. */
export type Picture = string;

/** Null when it does not open. */
export async function unsealPicture(sealed: Sealed, key: Uint8Array, boundTo: string): Promise<Picture | null> {
  const base64 = await unsealAsBase64(sealed, key, boundTo);
  return base64 && `data:image/jpeg;base64,${base64}`;
}

/** An address for an image view, which needs no file. */
export function useAddressOf(picture: Picture | undefined): string | undefined {
  return picture;
}
