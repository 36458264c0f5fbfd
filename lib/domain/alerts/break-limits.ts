export interface BreakLimit {
  name: string;
  minutes: number;
}

const COFFEE: BreakLimit = { name: 'Coffee', minutes: 20 };
const DINNER: BreakLimit = { name: 'Dinner', minutes: 120 };

/** The one-tap limits that are still ahead, shortest first. Each length appears once, and the one in force always does. */
export function breakLimitChoices(usualMin: number, inForceMin: number, minutesOut: number): BreakLimit[] {
  return [{ name: 'Usual', minutes: usualMin }, COFFEE, DINNER, { name: 'Set to', minutes: inForceMin }]
    .filter(
      ({ minutes }, index, all) =>
        minutes > minutesOut && all.findIndex((other) => other.minutes === minutes) === index,
    )
    .sort((a, b) => a.minutes - b.minutes);
}
