import type { Field } from '../notes/note';

/** Apart from `one-time-code.ts`, so that asking does not load the library. */
export const isOtpLink = (value: string): boolean => /^\s*otpauth:\/\//i.test(value);

/** An `otpauth://` link holds the key to every future code, whatever its field's type. */
export const isSecret = ({ type, value }: Pick<Field, 'type' | 'value'>): boolean =>
  type === 'secret' || isOtpLink(value);
