import { createHmac, randomBytes, subtle, timingSafeEqual } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import { type Instant, MINUTE, SECOND } from '@/lib/domain/time/units';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;
const MAX_REMEMBERED_TOKENS = 10_000;

export interface Bearer {
  userId: string;
  signInId: string;
}

type AccessClaims = { sub: string; sid: string; exp: number };
type Purpose = 'access' | 'refresh' | 'unsubscribe' | 'code' | 'address' | 'ip' | 'invite' | 'device';

export interface Tokens {
  /** A keyed hash, which cannot be checked against guesses without the server's secret. */
  digest(purpose: Purpose, text: string): string;
  seal(purpose: Purpose, text: string): string;
  /** The text that was sealed, or null for anything that this server did not seal. */
  unseal(purpose: Purpose, sealed: string): string | null;
  signAccess(bearer: Bearer): Promise<string>;
  readAccess(token: string): Promise<Bearer | null>;
}

export async function createTokens(secret: string, now: () => Instant): Promise<Tokens> {
  const digest: Tokens['digest'] = (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose} ${text}`).digest('base64url');
  const seal: Tokens['seal'] = (purpose, text) => `${text}.${digest(purpose, text)}`;
  const unseal: Tokens['unseal'] = (purpose, sealed) => {
    const text = sealed.slice(0, sealed.lastIndexOf('.'));
    const [given, expected] = [Buffer.from(sealed), Buffer.from(seal(purpose, text))];
    return given.length === expected.length && timingSafeEqual(given, expected) ? text : null;
  };

  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(digest('access', '')), algorithm, false, ['sign', 'verify']);
  // A device sends the same token for a quarter of an hour, and its signature needs checking only once.
  const verified = new Map<string, Bearer & { expiresAt: Instant }>();

  return {
    digest,
    seal,
    unseal,
    signAccess: ({ userId, signInId }) =>
      new SignJWT({ sid: signInId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setJti(randomBytes(6).toString('base64url'))
        .setExpirationTime(new Date(now() + ACCESS_TOKEN_LIFE))
        .sign(key),
    async readAccess(token) {
      let bearer = verified.get(token);
      if (!bearer) {
        const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
        const result = await jwtVerify<AccessClaims>(token, key, options).catch(() => null);
        if (!result) return null;
        const { sub, sid, exp } = result.payload;
        bearer = { userId: sub, signInId: sid, expiresAt: exp * SECOND };
        if (verified.size >= MAX_REMEMBERED_TOKENS) verified.clear();
        verified.set(token, bearer);
      }
      return bearer.expiresAt > now() ? bearer : null;
    },
  };
}
