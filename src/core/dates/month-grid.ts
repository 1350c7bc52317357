import { batches } from '../slices';
import { givenDay, monthLength, type GivenDay, type Month } from './calendar';
import { weekdayOf } from './day';

export interface GridDay extends GivenDay {
  /** The day of the month, in the grid's calendar. */
  readonly number: number;
}

/** A month as weeks of seven cells from `firstWeekday` (0 is Sunday). Null is a blank cell. */
export function monthGrid(month: Month, firstWeekday = 0): (GridDay | null)[][] {
  const cells = Array.from({ length: monthLength(month) ?? 0 }, (_, index): GridDay | null => {
    const day = givenDay(month.calendar, { ...month, day: index + 1 });
    return day && { ...day, number: index + 1 };
  });
  const before = cells[0] ? (weekdayOf(cells[0].date) - firstWeekday + 7) % 7 : 0;
  cells.unshift(...Array<null>(before).fill(null));
  while (cells.length % 7 !== 0) cells.push(null);
  return [...batches(cells, 7)];
}
