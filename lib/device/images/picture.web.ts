import { useLayoutEffect, useState } from 'react';

import { type Sealed, unseal } from '../crypto/cipher';

/** Not a `data:` address, which a browser takes many times longer to write and to read back. */
export type Picture = Blob;

export async function unsealPicture(sealed: Sealed, key: Uint8Array, boundTo: string): Promise<Picture | null> {
  const jpeg = await unseal(sealed, key, boundTo);
  return jpeg && new Blob([jpeg as BlobPart], { type: 'image/jpeg' });
}

/** The address is withdrawn with the view, or the page would keep every photo that it had shown. */
export function useAddressOf(picture: Picture | undefined): string | undefined {
  const [address, setAddress] = useState<string>();
  useLayoutEffect(() => {
    if (!picture) return;
    const created = URL.createObjectURL(picture);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- one made while rendering might never be withdrawn
    setAddress(created);
    return () => URL.revokeObjectURL(created);
  }, [picture]);
  return picture && address;
}
