import { read } from '../../../test/fakes/transfer';
import { hasSamples, readSample, testWithSamples } from '../../../test/samples';

const samples = hasSamples ? JSON.parse(readSample('expected.json')) : [{ file: 'each sample' }];

const valuesOf = (note) => [
  note.notes,
  ...note.fields.map(({ value }) => value),
  ...note.dates.map(({ date }) => date),
  ...Object.values(note.address ?? {}),
];

for (const expected of samples) {
  testWithSamples(`${expected.file} gives what is listed for it`, async () => {
    const { format, notes, problems } = await read(readSample(expected.file));
    expect(format).toBe(expected.format);
    expect(notes).toHaveLength(expected.notes);
    expect(new Set(notes.map(({ id }) => id)).size).toBe(expected.notes);
    expect(notes.map(({ title }) => title)).toEqual(expect.arrayContaining(expected.titles));

    const values = notes.flatMap(valuesOf);
    const lost = expected.values.filter((value) => !values.some((has) => has.includes(value)));
    expect(lost).toEqual([]);
    const secrets = notes.flatMap(({ fields }) => fields.filter(({ type }) => type === 'secret'));
    expect(secrets.map(({ value }) => value)).toEqual(expect.arrayContaining(expected.secrets));
    const trashed = problems.filter(({ kind }) => kind === 'trashed');
    expect(trashed.map(({ title }) => title)).toEqual(expected.trashed ?? []);
  });
}
