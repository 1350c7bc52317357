import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`, and Node only heeds TZ on the real one.
const { env } = runInThisContext('process');
const original = env.TZ;

const zoneNamed = (timeZone) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

/** Moves the device to a time zone until the test ends. Throws if that had no effect. */
export function setTimeZone(zone) {
  env.TZ = zone;
  if (zoneNamed(undefined) !== zoneNamed(zone)) throw new Error(`Could not move to ${zone}.`);
}

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});
