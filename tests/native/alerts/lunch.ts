import { changeReminderSettings } from '@/lib/domain/records/settings';

import { tapOut } from '../../support/taps';
import { Phone } from './phone';

/** Out at 12:00, with a limit of an hour. */
export async function atLunch(settings = {}) {
  const phone = await Phone.wearing();
  await phone.perform(changeReminderSettings(settings));
  await phone.perform(tapOut());
  return phone;
}

export async function heardWhileClosed(phone, until = '15:00') {
  phone.kill();
  await phone.waitUntil(until);
  return phone.heard;
}
