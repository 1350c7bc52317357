import { createHash, randomBytes } from 'node:crypto';

const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const md5 = (bytes) => createHash('md5').update(bytes).digest('hex');

/** What every `RemoteStore` must do. `open` gives one on an empty folder. */
export function remoteContract(open) {
  let remote;
  beforeEach(async () => (remote = await open()));

  test('lists nothing in a new folder', async () => {
    expect(await remote.list()).toEqual([]);
  });

  test.each([
    ['no bytes', new Uint8Array()],
    ['every byte value', Uint8Array.from({ length: 256 }, (_, index) => index)],
    ['what looks like a multipart boundary', bytesOf('\r\n--x\r\n\r\n--x--\r\n')],
    ['a view of a larger buffer', bytesOf('before|inside|after').subarray(7, 13)],
    ['more than 5 MB', new Uint8Array(randomBytes(5_300_001))],
  ])('gives back %s exactly', async (_, bytes) => {
    const file = await remote.upload(bytes);
    expect(file.checksum).toBe(md5(bytes));
    expect(await remote.list()).toEqual([file]);
    expect(md5(await remote.download(file.id))).toBe(md5(bytes));
  });

  test('makes a new file at each upload, even of the same bytes', async () => {
    const files = [];
    for (const text of ['a', 'a', 'b']) files.push(await remote.upload(bytesOf(text)));
    expect(new Set(files.map(({ id }) => id)).size).toBe(3);
    expect(new Set(await remote.list())).toEqual(new Set(files));
  });

  test('removes only the file named, and counts one that is gone as done', async () => {
    const [gone, kept] = [await remote.upload(bytesOf('a')), await remote.upload(bytesOf('b'))];
    await remote.remove(gone.id);
    await remote.remove(gone.id);
    await remote.setAside(gone.id);
    expect(await remote.list()).toEqual([kept]);
    await expect(remote.download(gone.id)).rejects.toMatchObject({ problem: 'not-found' });
  });

  test('hides a file that is set aside, and keeps its content', async () => {
    const { id } = await remote.upload(bytesOf('damaged'));
    await remote.setAside(id);
    expect(await remote.list()).toEqual([]);
    expect(await remote.download(id)).toEqual(bytesOf('damaged'));
  });

  test('does nothing once the signal is aborted', async () => {
    const file = await remote.upload(bytesOf('a'));
    const signal = AbortSignal.abort();
    for (const operation of [
      () => remote.list(signal),
      () => remote.download(file.id, signal),
      () => remote.upload(bytesOf('b'), signal),
      () => remote.remove(file.id, signal),
      () => remote.setAside(file.id, signal),
    ]) {
      await expect(operation()).rejects.toMatchObject({ problem: 'cancelled' });
    }
    expect(await remote.list()).toEqual([file]);
  });
}
