/** How a note's parts are named as records and properties of its doc. */
import { derivedShortId } from '../ids';

export const FIELD = 'field:';
export const DATE = 'date:';
export const TAG = 'tag:';

/** A date's property for one reminder: `reminder7` is true while it has a 7-day reminder. */
export const REMINDER = 'reminder';

/** Named by a digest, so that a removed tag's name can be erased. */
export const tagRecord = (name: string): string => TAG + derivedShortId(name);
