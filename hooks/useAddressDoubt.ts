import { useRef } from 'react';

import { doubtAbout } from '@/lib/domain/account/address-typos';
import { sentences, t } from '@/lib/domain/language';

/** Gives a message the first time that an address which looks mistyped is sent, and lets it pass the second. */
export function useAddressDoubt(): (email: string) => string | null {
  const questioned = useRef('');
  return (email) => {
    const doubt = email === questioned.current ? null : doubtAbout(email);
    questioned.current = email;
    return doubt && sentences(doubt, t('If it is right as typed, press again.'));
  };
}
