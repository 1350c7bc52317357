import { readdirSync, readFileSync } from 'node:fs';
import { read, write } from '../../../test/fakes/transfer';

test.each(readdirSync('test/fixtures/import'))(
  '%s goes in and out again on a phone',
  async (name) => {
    const { docs, notes } = await read(
      new Uint8Array(readFileSync(`test/fixtures/import/${name}`)),
    );
    expect(notes.length).toBeGreaterThan(0);
    const again = await read(await write(docs, 'csv'));
    expect(again.notes.map(({ fields }) => fields)).toEqual(notes.map(({ fields }) => fields));
  },
);
