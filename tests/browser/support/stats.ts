import { generateHistory } from '../../support/history';

export const NOW = '2026-12-16T12:00:00Z';
export const TODAY = '2026-12-16';

const history = generateHistory({ days: 100, now: Date.parse(NOW), travel: false });
export const HUNDRED_DAYS = { plan: { ...history.plan, alignerCount: 60, defaultDays: 2 }, changes: history.changes };
export const TEN_DAYS_IN = { startDate: '2026-12-06', brand: '=1+1 <i>Smile</i>' };
export const JOINED_LATE = { startDate: '2026-07-13', countFrom: 'first-log' } as const;

export const bar = (page, date) => page.getByTestId(`bar-${date}`);
export const button = (page, name) => page.getByRole('button', { name, exact: true });
