/** A failure whose message is a sentence for the user. */
export class Failure extends Error {}

export const codeOf = (error: unknown): string | undefined =>
  (error as NodeJS.ErrnoException | undefined)?.code;
