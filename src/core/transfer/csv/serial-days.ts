/** A date whose cell has lost its format is saved as a count of days, such as 47849. */
import { toLatinDigits } from '../../characters';
import { addDays } from '../../dates/day';
import type { DateKind } from '../meanings';

/** Day 0 in LibreOffice and Google Sheets, and in Excel for every date after February 1900. */
const DAY_ZERO = '1899-12-30';
const [YEAR_1990, YEAR_2100] = [32_874, 73_051];

/** Fewer digits may be a year. A fraction is the time of day. */
const SERIAL = /^\d{5}(?=(?:[.,]\d+)?$)/;

/** A card's `042029` that has lost its zero, or a round number of kilometres. */
const OTHER_EXPIRY = /^\d20[2-9]\d$|000$/;

/** The day that the cell counts to, or the cell itself where that is not the one likely reading. */
export function fromSerial(cell: string, kind: DateKind): string {
  const [digits] = SERIAL.exec(toLatinDigits(cell.trim())) ?? [];
  if (!digits || digits.startsWith('0') || Number(digits) >= YEAR_2100) return cell;
  if (kind === 'expiry' && (Number(digits) < YEAR_1990 || OTHER_EXPIRY.test(digits))) return cell;
  return addDays(DAY_ZERO, Number(digits));
}
