/** The notifications that follow from the aligners being in or out. */
import { t } from '../language';
import { stateInWords } from '../wear/days/brief-wording';
import { reminderSettingsOf } from '../records/settings';
import { addDays, eachDate } from '../time/dates';
import { formatBriefDuration, formatTime } from '../time/format';
import { MINUTE, NOON_MINUTE } from '../time/units';
import { instantAt } from '../time/zones';
import { hasNights, treatmentOn } from '../treatment/day';
import { wornNoun } from '../treatment/wording';
import { LEFT_RUNNING } from '../wear/timeline/facts';
import { shownState, wearState } from '../wear/timeline/state';
import { currentBreak, type RunningBreak } from './overrun';
import type { WearView } from '../wear/view';
import type { Alert } from './alert';
import { outTimeEnd } from './countdown';
import { type AlertSituation, treatmentAt } from './situation';

export const FOLLOW_UPS = { count: 3, minutesApart: 15 } as const;
/** Nearer than this to the Out or to the limit, a notice would only repeat what the wearer sees then. */
const NOTICE_MARGIN = 5 * MINUTE;
/** Every start of the app sets them again, so this is how long they go on for a wearer who never answers one. */
const BEDTIMES_AHEAD = 14;

/** The running break, if its Out was recorded here. Another device may be asleep, and would never hear of the In. */
export function breakAlertedHere({ records, deviceId }: AlertSituation): RunningBreak | null {
  const running = currentBreak(records);
  return running?.notification?.deviceId === deviceId ? running : null;
}

/** It gives a time of day and not "for 1 h", which an alert that the system delivers late would get wrong. */
function limitSentence({ outAt, limitAt }: RunningBreak, { zone, conventions }: AlertSituation): string {
  return t('Out since {time}. Your limit is {limit}.', {
    time: formatTime(outAt, zone, conventions),
    limit: formatBriefDuration(limitAt - outAt),
  });
}

export function overrunAlerts(running: RunningBreak, view: WearView, situation: AlertSituation): Alert[] {
  const { records, now } = situation;
  const { outAt, alertAt } = running;
  const count = reminderSettingsOf(records).followUpsOn ? 1 + FOLLOW_UPS.count : 1;
  const worn = wornNoun(treatmentAt(view, alertAt).series);
  const body = limitSentence(running, situation);
  const series = Array.from({ length: count }, (_, step): Alert => {
    const fireAt = alertAt + step * FOLLOW_UPS.minutesApart * MINUTE;
    return {
      id: `overrun-${outAt}-${fireAt}`,
      kind: 'overrun',
      fireAt,
      title:
        step === 0
          ? t(
              '{worn, select, retainers {Time to put your retainers back in} other {Time to put your aligners back in}}',
              { worn },
            )
          : t('{worn, select, retainers {Are your retainers still out?} other {Are your aligners still out?}}', {
              worn,
            }),
      body,
      buttons: 'overrun',
      mark: { userId: records.userId, outAt, alertAt },
      isBackstop: step === 1,
    };
  }).filter(({ fireAt }) => treatmentAt(view, Math.max(fireAt, now)).overrunAlerts);
  // Each is taken down once the next is due, so that they do not pile up.
  return series.filter((_, step) => (series[step + 1]?.fireAt ?? Infinity) > now);
}

/** One quiet notice, if the day's out time runs out well within the break. The overrun alert takes its place. */
export function outTimeNotice(running: RunningBreak, view: WearView, situation: AlertSituation): Alert[] {
  const { records, now, zone, conventions } = situation;
  const { outAt, limitAt } = running;
  const fireAt = now < limitAt ? outTimeEnd(view, running, outAt + NOTICE_MARGIN - 1) : null;
  if (fireAt === null || fireAt > limitAt - NOTICE_MARGIN) return [];
  const goal = formatBriefDuration(treatmentAt(view, fireAt).goalMs);
  return [
    {
      id: `out-time-${outAt}`,
      kind: 'notice',
      fireAt,
      title: t('Today’s out time is used up'),
      body: t('Time out after {time} comes off your {goal} goal.', {
        time: formatTime(fireAt, zone, conventions),
        goal,
      }),
      buttons: 'on-a-break',
      mark: { userId: records.userId, outAt },
    },
  ];
}

/** With night retainers, one reminder at each bedtime, unless they are in. */
export function bedtimeReminders(view: WearView, { records, zone }: AlertSituation): Alert[] {
  const { treatment, history, currentDate } = view;
  if (!hasNights(treatment)) return [];
  // One tap a night is enough, so an In silences tonight's reminder and not those of the nights after it.
  const state = wearState(history);
  const inUntil = state.side === 'in' ? state.since + LEFT_RUNNING.night : -Infinity;
  const minuteOfDay = reminderSettingsOf(records).bedtimeMinuteOfDay;
  const [title, mark] = [t('Time for your retainers'), { userId: records.userId }];
  return eachDate(currentDate, addDays(currentDate, BEDTIMES_AHEAD - 1)).flatMap((night): Alert[] => {
    const { byNight, paused, goalMs } = treatmentOn(treatment, night);
    if (!byNight || paused) return [];
    // A night has the date of its evening, so a bedtime after midnight falls on the next.
    const fireAt = instantAt({ date: addDays(night, minuteOfDay < NOON_MINUTE ? 1 : 0), minuteOfDay }, zone);
    if (fireAt < inUntil) return [];
    const body = t('Tonight’s goal is {goal}.', { goal: formatBriefDuration(goalMs) });
    return [{ id: `bedtime-${night}`, kind: 'reminder', fireAt, title, body, buttons: 'put-in', mark }];
  });
}

/** Android's lasting notification. It can stay for days with the app closed, so its words are true at any hour. */
export function shadeTimer(view: WearView, situation: AlertSituation): Alert[] {
  const { records, conventions } = situation;
  const state = shownState(view);
  if (state.side === 'none' || !reminderSettingsOf(records).shadeTimerOn) return [];
  const day = treatmentAt(view, view.now);
  if (day.paused) return [];
  const { title, since } = stateInWords(view, conventions, 'always');
  const timer = { id: 'out-timer', kind: 'timer', fireAt: state.since, title, body: since } as const;
  const { userId } = records;
  const running = day.overrunAlerts ? currentBreak(records) : null;
  if (!running) return [{ ...timer, buttons: state.side === 'in' ? 'take-out' : 'put-in', mark: { userId } }];
  const mark = { userId, outAt: running.outAt };
  return [{ ...timer, body: limitSentence(running, situation), buttons: 'on-a-break', mark }];
}
