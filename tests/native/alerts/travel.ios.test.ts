import { runChewieTimer } from '@/lib/domain/chewies/timer';

import { tapOut } from '../../support/taps';
import { region } from '../support/fakes/expo-localization';
import { Phone } from './phone';

describe.each([
  ['Asia/Dhaka', '03:00'],
  ['America/Chicago', '15:00'],
])('the phone moves from UTC to %s with the app closed', (zone, nineThere) => {
  async function travelUntil(phone, time) {
    phone.kill();
    region.timeZone = zone;
    await phone.waitUntil(time);
    return phone.heard;
  }

  test('the chewie timer and the break still end after their minutes', async () => {
    const phone = await Phone.wearing();
    for (const edit of [tapOut(), runChewieTimer]) await phone.perform(edit);
    expect(await travelUntil(phone, '13:01')).toEqual(['12:05', '13:00']);
  });

  test('a change reminder comes at 09:00 there', async () => {
    const phone = await Phone.wearing({ startDate: '2027-01-01', defaultDays: 7 });
    expect(await travelUntil(phone, '2027-01-07T16:00Z')).toEqual([nineThere]);
  });
});
