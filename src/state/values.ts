/**
 * The value modules with heavy libraries, each fetched on first use. `dateForms` and
 * `addressForms` are light: import them from `core/values/date-forms` and `address-forms`.
 */
import { useLocales } from 'expo-localization';
import type { DayOrder } from '../core/dates/parse';
import { dayOrderIn } from '../core/values/region';
import { onDemand } from './on-demand';

export const recognition = onDemand(() => import('./recognition'));
export const generator = onDemand(() => import('../core/values/generate'));
export const oneTimeCodes = onDemand(() => import('../core/values/one-time-code'));
export const qrCodes = onDemand(() => import('../core/values/qr'));

/** The device's country, such as `SA`, and how `03/04/2029` is read there. */
export function useRegion(): { region: string | null; order: DayOrder | undefined } {
  const region = useLocales()[0].regionCode;
  return { region, order: dayOrderIn(region) };
}
