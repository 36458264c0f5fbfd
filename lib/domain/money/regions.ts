import { CURRENCY_CODES } from './currencies';

/** The regions that use a currency which is not named after them. */
const SHARED: Record<string, string> = {
  AUD: 'CC CX KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  GBP: 'GG IM JE',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'SJ',
  NZD: 'CK NU PN TK',
  USD: 'AS BQ EC FM GU IO MH MP PR PW SV TC TL VG VI',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

/** The currency of an ISO 3166 region. The code of a national one begins with its region's. */
export function currencyOfRegion(region: string): string | null {
  const shared = Object.keys(SHARED).find((code) => SHARED[code].split(' ').includes(region));
  return shared ?? CURRENCY_CODES.find((code) => code.slice(0, 2) === region) ?? null;
}
