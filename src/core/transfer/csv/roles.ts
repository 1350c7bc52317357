import ROLES from '../data/column-roles.json';
import { nameKey } from '../meanings';

/** What a column does when it is not a field. */
export type Role = keyof typeof ROLES | 'id' | 'created' | 'updated' | 'ignored';

const BY_NAME = new Map(
  Object.entries(ROLES).flatMap(([role, names]) =>
    names.map((name) => [nameKey(name), role as Role] as const),
  ),
);

export const roleOf = (name: string): Role | undefined => BY_NAME.get(nameKey(name));
