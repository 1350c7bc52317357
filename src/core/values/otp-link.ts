/** Apart from `one-time-code.ts`, so that asking does not load the library. */
export const isOtpLink = (value: string): boolean => /^\s*otpauth:\/\//i.test(value);
