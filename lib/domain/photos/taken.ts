import { dateField, instantField } from '../records/fields';
import { type Instant, SECOND, toIso } from '../time/units';
import { instantAt, isKnownZone, offsetAt, type Zone } from '../time/zones';

/** `2026:10:25 14:03:59` and `+02:00`. Cameras also write blanks and zeros. */
export interface ExifDates {
  DateTimeOriginal?: unknown;
  OffsetTimeOriginal?: unknown;
}

/** What a picked file says of its own age. */
export interface DateClues {
  exif: ExifDates;
  modifiedAt?: Instant;
}

export interface Taken {
  at: Instant;
  zone: Zone;
}

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;

function fromExif({ DateTimeOriginal, OffsetTimeOriginal }: ExifDates, deviceZone: Zone): Taken | null {
  const [, year, month, day, hour, minute, second] = EXIF_TIME.exec(String(DateTimeOriginal)) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!dateField.safeParse(date).success) return null;
  const cameraZone = `GMT${OffsetTimeOriginal}`;
  const zone = OffsetTimeOriginal && isKnownZone(cameraZone) ? cameraZone : deviceZone;
  const at = instantAt({ date, minuteOfDay: Number(hour) * 60 + Number(minute) }, zone) + Number(second) * SECOND;
  return { at, zone: offsetAt(at, zone) === offsetAt(at, deviceZone) ? deviceZone : zone };
}

/** The camera's own time, or else the file's, or else now. A time that cannot be right is passed over. */
export function whenTaken({ exif, modifiedAt }: DateClues, now: Instant, deviceZone: Zone): Taken {
  const candidates = [fromExif(exif, deviceZone), modifiedAt ? { at: modifiedAt, zone: deviceZone } : null];
  const credible = candidates.find(
    (taken) => taken && taken.at <= now && instantField.safeParse(toIso(taken.at)).success,
  );
  return credible ?? { at: now, zone: deviceZone };
}
