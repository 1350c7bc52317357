import type { DayOrder } from '../dates/parse';

const MONTH_FIRST = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'PH'];
const YEAR_FIRST = ['CN', 'HU', 'IR', 'JP', 'KP', 'KR', 'LT', 'MN', 'SE', 'TW'];
/** Both day first and month first are common there. */
const MIXED = ['CA'];

/** Undefined where a guess could turn 3 April into 4 March. */
export function dayOrderIn(region: string | null): DayOrder | undefined {
  if (!region || MIXED.includes(region)) return undefined;
  if (MONTH_FIRST.includes(region)) return 'mdy';
  return YEAR_FIRST.includes(region) ? 'ymd' : 'dmy';
}
