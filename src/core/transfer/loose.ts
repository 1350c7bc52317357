/** Reads parsed JSON or XML of any shape: what is missing or of another type reads as empty. */
import { isObject } from '../merge/shape';

export type Loose = Readonly<Record<string, unknown>>;

export const object = (value: unknown): Loose => (isObject(value) ? value : {});

export function list(value: unknown): readonly unknown[] {
  if (Array.isArray(value)) return value;
  return value === undefined || value === null ? [] : [value];
}

export const objects = (value: unknown): Loose[] => list(value).filter(isObject);

export const text = (value: unknown): string =>
  typeof value === 'object' || value === undefined ? '' : String(value);

export const isYes = (value: unknown): boolean => /^(?:1|true|yes|نعم)$/i.test(text(value).trim());

export function parsedJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
