import { normalize } from '../search/normalize';

/** Folded words between spaces, without the Arabic article, so that `includes` finds whole words. */
export const spacedWords = (label: string): string =>
  ` ${normalize(label)} `.replace(/ (?:ال|لل)(?=\S\S)/g, ' ');
