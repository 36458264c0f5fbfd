import { dateField, instantField } from '../records/fields';
import { type Instant, NOON_MINUTE, SECOND, toIso } from '../time/units';
import { dateAt, instantAt, isKnownZone, offsetAt, type Zone } from '../time/zones';

/** `2026:10:25 14:03:59` and `+02:00`. Cameras also write blanks and zeros. */
export interface ExifDates {
  DateTimeOriginal?: unknown;
  OffsetTimeOriginal?: unknown;
}

/** What a picked file says of its own age. */
export interface DateClues {
  exif: ExifDates;
  fileName?: string | null;
  modifiedAt?: Instant;
}

export interface Taken {
  at: Instant;
  zone: Zone;
}

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;

/** `IMG-20260903-WA0001`, `PXL_20260903_141530123`, `WhatsApp Image 2026-09-03 at 2.15.30 PM` and their like. */
const NAMED_TIME =
  /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?:[-_ T]| [a-zà ]{1,6} )?(\d\d|\d(?=\.))[-_.:]?([0-5]\d)[-_.:]?([0-5]\d)(?:\s?([AP])M)?|(?!\d))/i;
/** `FB_IMG_1788444930123`, `mmexport1788444930123`: milliseconds since 1970. */
const NAMED_INSTANT = /(?:^|\D)(1\d{12})(?!\d)/;
/** Random names now and then hold digits that look like a date. */
const RANDOM_NAME = /[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-|[\da-f]{24}/i;

function onTheClock(date: string, minuteOfDay: number, second: number, zone: Zone): Instant | null {
  return dateField.safeParse(date).success ? instantAt({ date, minuteOfDay }, zone) + second * SECOND : null;
}

function fromExif({ DateTimeOriginal, OffsetTimeOriginal }: ExifDates, deviceZone: Zone): Taken | null {
  const [, year, month, day, hour, minute, second] = EXIF_TIME.exec(String(DateTimeOriginal)) ?? [];
  const cameraZone = `GMT${OffsetTimeOriginal}`;
  const zone = OffsetTimeOriginal && isKnownZone(cameraZone) ? cameraZone : deviceZone;
  const at = onTheClock(`${year}-${month}-${day}`, Number(hour) * 60 + Number(minute), Number(second), zone);
  return at === null ? null : { at, zone: offsetAt(at, zone) === offsetAt(at, deviceZone) ? deviceZone : zone };
}

function fromFileName(name: string, now: Instant, deviceZone: Zone): Instant | null {
  if (RANDOM_NAME.test(name)) return null;
  const [, year, , month, day, hourText, minute, second, half] = NAMED_TIME.exec(name) ?? [];
  if (!year) return Number(NAMED_INSTANT.exec(name)?.[1]) || null;
  const date = `${year}-${month}-${day}`;
  const hour = half ? (Number(hourText) % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : Number(hourText);
  // Pixel phones name their photos in UTC.
  const zone = name.startsWith('PXL_') ? 'UTC' : deviceZone;
  if (hour < 24) return onTheClock(date, hour * 60 + Number(minute), Number(second), zone);
  return date === dateAt(now, deviceZone) ? now : onTheClock(date, NOON_MINUTE, 0, deviceZone);
}

/** The camera's own time, or else the one in the file's name, the file's own, or now. An impossible one is passed over. */
export function whenTaken({ exif, fileName, modifiedAt }: DateClues, now: Instant, deviceZone: Zone): Taken {
  const zoneless = [fromFileName(fileName ?? '', now, deviceZone), modifiedAt];
  const candidates = [fromExif(exif, deviceZone), ...zoneless.map((at) => (at ? { at, zone: deviceZone } : null))];
  const credible = candidates.find(
    (taken) => taken && taken.at <= now && instantField.safeParse(toIso(taken.at)).success,
  );
  return credible ?? { at: now, zone: deviceZone };
}
