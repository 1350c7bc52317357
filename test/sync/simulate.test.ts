import { runSchedule } from './world';

const seeds = (count) => Array.from({ length: count }, (_, n) => Number(process.env.SEED || 1) + n);

test('racing, crashing devices converge and lose nothing', async () => {
  let synced = 0;
  for (const seed of seeds(60)) {
    synced += await runSchedule(seed).catch((error) => {
      throw new Error(`SEED=${seed}: ${error.message}`);
    });
  }
  expect(synced).toBeGreaterThan(300);
});

test('the simulation fails a protocol that overwrites one file', async () => {
  const run = async () => {
    for (const seed of seeds(60)) await runSchedule(seed, 'overwrite-in-place');
  };
  await expect(run()).rejects.toThrow('reported as synced and is missing from Drive');
});
