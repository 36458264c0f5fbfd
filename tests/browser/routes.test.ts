import { expect, test, wornBetween } from './support';

/** Every signed-in route, with what its test ids read after yesterday's 20 hours and an Out at 10:00. */
const ROUTES = {
  '/': {
    'wear-in': 'In',
    'wear-out': 'Out',
    'today-worn': /^10 h 00 m/,
    'out-timer': /^2 h 0\d m$/,
    'overrun-banner': /^1 h/,
    'sync-badge': 'Synced',
    'current-aligner': '1',
    'days-remaining': '279',
  },
  '/log/2026-06-10': { 'day-worn': /^20 h 00 m/, 'session-row': /02:00 – 22:00/ },
  '/stats': {
    'average-7': /^20 h 00 m/,
    'average-30': /^20 h 00 m/,
    'hit-rate': /^0%/,
    'by-day': 'Day',
    'by-week': 'Week',
    'by-month': 'Month',
  },
  '/calendar': { 'day-2026-06-10': /90%/ },
  '/setup': { 'save-plan': 'Save plan' },
  '/more/stages': { 'stage-1': /14 days/ },
  '/more/chewies': { 'chewie-countdown': '5:00' },
  '/more/gallery': { 'gallery-empty': /photo/ },
  '/more/expenses': {},
  '/more/reminders': { 'out-limit': /1 h/ },
  '/more/account': { 'account-address': /@example\.com/ },
};

test.use({ now: '2026-06-11T11:00:00Z', plan: { startDate: '2026-06-10' } });

test('every route opens from a direct link and survives a reload', async ({ app, page, account }) => {
  await account.seed([
    wornBetween('2026-06-10T02:00+01:00', '2026-06-10T22:00+01:00'),
    wornBetween('2026-06-11T00:00+01:00', '2026-06-11T10:00+01:00'),
  ]);
  for (const [route, readings] of Object.entries(ROUTES)) {
    for (const load of [() => app.open(route), () => page.reload()]) {
      await load();
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      for (const [id, text] of Object.entries(readings)) await expect(page.getByTestId(id)).toHaveText(text);
      await expect(page).toHaveURL(route);
    }
  }
});
