import moment from 'moment-timezone';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** A picker that is given no zone uses the phone's. This one is a day away from UTC for most of each day. */
const PHONE_ZONE = 'Pacific/Kiritimati';
const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

let showing = null;

function show(props) {
  const { value, minimumDate, maximumDate } = props;
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) throw new Error('`value` must be a Date');
  if (minimumDate > maximumDate) throw new Error('minimumDate is after maximumDate');
  showing = props;
}

function onFace() {
  if (!showing) throw new Error('No picker is open');
  return moment.tz(showing.value, showing.timeZoneName ?? PHONE_ZONE);
}

function report(handlerName, date) {
  const handler = showing[handlerName];
  if (Platform.OS === 'android') showing = null;
  handler?.({ nativeEvent: { timestamp: date.getTime() } }, date);
}

/** The wearer's side of the picker. Dates read `2027-01-06` and times `14:30`. */
export const systemPicker = {
  shown: () => showing && onFace().format(PATTERNS[showing.mode]),
  choose(text) {
    const [first, second, third] = text.split(/[-:]/).map(Number);
    const parts =
      showing?.mode === 'date' ? { year: first, month: second - 1, date: third } : { hour: first, minute: second };
    report('onValueChange', onFace().set(parts).toDate());
  },
  cancel: () => report('onDismiss', showing.value),
};

export const DateTimePickerAndroid = {
  open(props) {
    if (Platform.OS !== 'android') throw new Error('DateTimePickerAndroid is not supported on this platform');
    show(props);
  },
};

export default function DateTimePicker(props) {
  useEffect(() => {
    show(props);
    return reset;
  });
  return null;
}

export function reset() {
  showing = null;
}
