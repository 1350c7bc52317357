const put = (table, id, ...bytes) => ({ table, id, bytes: Uint8Array.from(bytes) });
const remove = (table, id) => ({ table, id, bytes: null });

/** What every `Database` must do. `open` gives an empty one. */
export function databaseContract(open) {
  let database;
  beforeEach(async () => (database = await open()));
  afterEach(() => database.close());

  async function contents(table) {
    const rows = await database.read(table, await database.ids(table));
    return Object.fromEntries(rows.map(({ id, bytes }) => [id, [...bytes]]));
  }

  test('keeps each table apart', async () => {
    const tables = ['records', 'device', 'changed', 'damaged'];
    await database.write(tables.map((table, index) => put(table, 'same', index)));
    for (const [index, table] of tables.entries()) {
      expect(await contents(table)).toEqual({ same: [index] });
    }
  });

  test('replaces and removes rows, and passes over unknown ids', async () => {
    await database.write([put('records', 'a', 1), put('records', 'b', 2)]);
    await database.write([put('records', 'a', 3), remove('records', 'b'), remove('records', 'c')]);
    expect(await contents('records')).toEqual({ a: [3] });
    expect(await database.read('records', ['b', 'c'])).toEqual([]);
    expect(await database.read('records', [])).toEqual([]);
  });

  test('lets the last write to a row win, also within one transaction', async () => {
    await database.write([
      put('records', 'removed', 1),
      remove('records', 'removed'),
      remove('records', 'added'),
      put('records', 'added', 2),
      put('records', 'twice', 3),
      put('records', 'twice', 4),
    ]);
    expect(await contents('records')).toEqual({ added: [2], twice: [4] });
  });

  test('applies writes in the order they were asked for', async () => {
    await Promise.all([1, 2, 3].map((value) => database.write([put('device', 'a', value)])));
    expect(await contents('device')).toEqual({ a: [3] });
  });

  test('keeps any id as text', async () => {
    const ids = ["'); DROP TABLE records; --", 'ملاحظة', '007', '7', 'A', 'a', '%'];
    await database.write(ids.map((id) => put('records', id, 1)));
    expect((await database.ids('records')).sort()).toEqual([...ids].sort());
    expect(await database.read('records', ['%'])).toHaveLength(1);
  });

  test('keeps every byte of a large view', async () => {
    const bytes = Uint8Array.from({ length: 1_000_000 }, (_, index) => index).subarray(3);
    await database.write([{ table: 'device', id: 'list', bytes }]);
    const [row] = await database.read('device', ['list']);
    expect(Buffer.compare(row.bytes, bytes)).toBe(0);
  });

  test('takes more rows at once than one SQL statement has variables', async () => {
    const ids = Array.from({ length: 33_000 }, (_, index) => `id${index}`);
    await database.write(ids.map((id) => put('changed', id, 1)));
    expect((await database.read('changed', ids)).length).toBe(ids.length);
    await database.write(ids.map((id) => remove('changed', id)));
    expect(await database.ids('changed')).toEqual([]);
  });
}
