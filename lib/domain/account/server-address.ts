/** Turns a server's address, as people type or paste it, into the origins where that server could be. */
import ipaddr from 'ipaddr.js';

import { sentences, t } from '../language';
import { Refusal } from '../records/records';
import { asciiDigits } from '../typed-numbers';

const USUAL_PORT = 3333;
const HOME_RANGES = ['private', 'loopback', 'uniqueLocal'];
/** Names that the public DNS never answers: a bare machine name, or one with a home network's ending. */
const HOME_NAME = /^[^.]+$|\.(local|lan|internal|home\.arpa)$/;
/** Brackets, quotes and the invisible marks that come with copied text. */
const WRAPPING = /[<>()"“”\u200b-\u200f\u202a-\u202e]/g;

const askForAddress = (): string =>
  t('Enter an address such as aligners.example.org or 192.168.1.20:3333, or paste an invite link.');

function isHomeHost(hostname: string): boolean {
  const ip = hostname.replace(/^\[|]$/g, '');
  return ipaddr.isValid(ip) ? HOME_RANGES.includes(ipaddr.process(ip).range()) : HOME_NAME.test(hostname);
}

/** Passwords and tokens go over plain HTTP only within a home network. */
export function refuseExposed(origin: string): void {
  const { protocol, hostname } = parsed(origin);
  if (protocol === 'https:' || isHomeHost(hostname)) return;
  throw new Refusal(t('Plain http:// works only on a home network, as others could read it. Use https:// here.'));
}

function parsed(address: string): URL {
  try {
    return new URL(address);
  } catch {
    throw new Refusal(askForAddress());
  }
}

/** A link may come with the message around it. A keyboard may add spaces after full stops, or offer only commas. */
function partsOf(typed: string): { scheme?: string; host: string } {
  const text = asciiDigits(typed.normalize('NFKC')).replace(WRAPPING, '').toLowerCase().trim();
  const [, scheme, linked] = /\b([a-z]+)(?::\/+|\/\/)\s*(\S+)/.exec(text) ?? [];
  const [host] = (linked ?? text.replace(/\s*([.,:])\s*/g, '$1')).split(/[/?#]/);
  return { scheme, host: host.replaceAll(',', '.').replace(/\.$/, '') };
}

/** The likeliest first. */
export function originsFor(typed: string): string[] {
  const { scheme, host } = partsOf(typed);
  if (host.includes('@')) throw new Refusal(sentences(t('That looks like an email address.'), askForAddress()));
  if (scheme && scheme !== 'http' && scheme !== 'https')
    throw new Refusal(t('A server’s address begins with https:// or http://.'));
  const [secure, plain] = [parsed(`https://${host}`), parsed(`http://${host}`)];
  if (scheme === 'http') {
    refuseExposed(plain.origin);
    return [plain.origin];
  }
  if (scheme === 'https' || !isHomeHost(plain.hostname)) return [secure.origin];
  return [...(/:\d+$/.test(host) ? [] : [`${plain.origin}:${USUAL_PORT}`]), secure.origin, plain.origin];
}
