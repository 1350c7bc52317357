/** JSON in, sealed rows out: a 12-byte IV, then AES-256-GCM with the row's name as associated data. */
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes, Cipher, Random, Row, RowWrite, Table } from '../ports';
import { packed, unpacked } from './record-packing';

const IV_BYTES = 12;

type SealedTable = Extract<Table, 'records' | 'device'>;

// The table is part of the name, so that no row can stand in for one of another table.
const nameOf = (table: SealedTable, id: string): Bytes => utf8fromStringLoose(`${table}/${id}`);

export class SealedRows {
  constructor(
    private readonly cipher: Cipher,
    private readonly random: Random,
  ) {}

  async seal(table: SealedTable, id: string, value: unknown): Promise<RowWrite> {
    const iv = this.random.randomBytes(IV_BYTES);
    const json = utf8fromStringLoose(JSON.stringify(value));
    const plaintext = table === 'records' ? packed(json) : json;
    const ciphertext = await this.cipher.encrypt(iv, plaintext, nameOf(table, id));
    return { table, id, bytes: concatBytes(iv, ciphertext) as Bytes };
  }

  /** Undefined when the row is damaged, or was sealed under another key. */
  async open<T>(table: SealedTable, { id, bytes }: Row): Promise<T | undefined> {
    try {
      const iv = bytes.subarray(0, IV_BYTES);
      const plaintext = await this.cipher.decrypt(iv, bytes.subarray(IV_BYTES), nameOf(table, id));
      return JSON.parse(utf8toString(unpacked(plaintext))) as T;
    } catch {
      return undefined;
    }
  }
}
