export const MINUTES_PER_UNIT = { minutes: 1, hours: 60, days: 24 * 60, weeks: 7 * 24 * 60 };
export const MAX_DELAY_MINUTES = 2 * 365 * MINUTES_PER_UNIT.days;

export type DelayUnit = keyof typeof MINUTES_PER_UNIT;

/** In ascending order of length. */
export const DELAY_UNITS = Object.keys(MINUTES_PER_UNIT) as DelayUnit[];

/** Expresses `minutes` in the largest unit that divides it exactly. */
export function splitDelay(minutes: number): { amount: number; unit: DelayUnit } {
  const exactUnits = DELAY_UNITS.filter((unit) => minutes % MINUTES_PER_UNIT[unit] === 0);
  const unit = exactUnits.at(-1) ?? 'minutes';
  return { amount: minutes / MINUTES_PER_UNIT[unit], unit };
}
