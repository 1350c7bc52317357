import { DeviceLock } from './device-lock';

const MINUTE = 60_000;

function phone(stored = JSON.stringify({ enabled: true, delay: 5 })) {
  const world = { stored, now: 1e12, steady: 0, answer: 'passed', prompts: 0 };
  const read = () => {
    if (world.stored instanceof Error) throw world.stored;
    return world.stored;
  };
  const lock = new DeviceLock({
    store: { read, write: (text) => (world.stored = text) },
    owner: { isAvailable: async () => true, confirm: async () => (world.prompts++, world.answer) },
    clocks: { now: () => world.now, steady: () => world.steady },
    reason: () => '',
  });
  return { world, lock };
}

test.each([
  ['a short absence', 4, 4, false],
  ['the chosen time', 5, 5, true],
  ['a sleep that stopped the steady clock', 60, 0, true],
  ['a clock set back to just after leaving', 1, 3, true],
  ['a clock set back to before leaving', -1, 0, true],
])('time away: %s', async (_, byDay, steady, locks) => {
  const { world, lock } = phone();
  await lock.confirmOwner();
  lock.leave();
  world.now += byDay * MINUTE;
  world.steady += steady * MINUTE;
  lock.comeBack();
  expect(lock.state().locked).toBe(locks);
});

test.each(['', '{"enabled":', '{}', 'null', new Error('The keychain is closed')])(
  'a lock setting that cannot be read counts as on (%p)',
  (stored) => expect(phone(stored).lock.state()).toMatchObject({ locked: true, delay: 0 }),
);

test('only a change that weakens the lock needs the owner', async () => {
  const { world, lock } = phone();
  world.answer = 'refused';
  await lock.setDelay(1);
  await lock.setDelay(60);
  await lock.setHideInSwitcher(false);
  await lock.turnOff();
  expect(JSON.parse(world.stored)).toEqual({ enabled: true, delay: 1, hideInSwitcher: true });
});

test.each(['passed', 'refused'])(
  'a passcode prompt that leaves the app is not shown again on return (%s)',
  async (answer) => {
    const { world, lock } = phone('{"delay":0}');
    world.answer = answer;
    const asking = lock.confirmOwner();
    lock.leave();
    await asking;
    lock.comeBack();
    expect([world.prompts, lock.state().locked]).toEqual([1, answer === 'refused']);
  },
);
