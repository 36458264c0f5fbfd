import { eachDate, weekdayOf } from '@/lib/domain/time/dates';

import { tapIn, tapOut } from '../../support/taps';
import { TestDevice } from './device';

/** 22 h 05 m on a weekday, and 21 h at the weekend. */
export const WEEKDAY = ['07:30', '07:50', '12:30', '13:05', '19:00', '20:00'];
const WEEKEND = ['10:00', '11:00', '19:00', '21:00'];
export const [FRIDAY, MONDAY] = ['2026-06-12', '2026-06-15'];

/** Taps faithfully from Monday 1 June until that time on Friday the 12th. */
export async function lastTappedAt(lastTime, { device, weekday = WEEKDAY } = {}) {
  device ??= await TestDevice.withPlan();
  await device.at('2026-06-01T00:00Z').perform(tapIn());
  for (const date of eachDate('2026-06-01', FRIDAY)) {
    for (const [index, time] of (weekdayOf(date) % 6 ? weekday : WEEKEND).entries()) {
      if (date < FRIDAY || time <= lastTime)
        await device.at(`${date}T${time}Z`).perform(index % 2 ? tapIn() : tapOut());
    }
  }
  return device;
}
