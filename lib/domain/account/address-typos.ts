import { t } from '../language';

/** Some are here only because they are real, yet one slip away from a larger provider. */
const PROVIDERS = [
  'gmail.com',
  'googlemail.com',
  'outlook.com',
  'hotmail.com',
  'hotmail.co.uk',
  'yahoo.com',
  'yahoo.co.uk',
  'icloud.com',
  'proton.me',
  'protonmail.com',
  'mail.com',
  'email.com',
  'ymail.com',
];

/** One character added, dropped or changed, or two neighbours swapped. */
function isOneSlipFrom(typed: string, meant: string): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === meant[same]) same += 1;
  const [a, b] = [typed.slice(same), meant.slice(same)];
  return a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1) || a[1] + a[0] + a.slice(2) === b;
}

/** A question about an address that is well formed but looks mistyped, or null. */
export function doubtAbout(email: string): string | null {
  const [name, domain] = email.split('@');
  if (PROVIDERS.includes(domain)) return null;
  const meant = PROVIDERS.find((provider) => isOneSlipFrom(domain, provider));
  if (meant) return t('Did you mean {email}?', { email: `${name}@${meant}` });
  if (/\.(con|cmo|ocm|vom|comm)$/.test(domain))
    return t('Did you mean {email}?', { email: email.replace(/\w+$/, 'com') });
  return domain.includes('.') ? null : t('Is a dot missing in “{domain}”?', { domain });
}
