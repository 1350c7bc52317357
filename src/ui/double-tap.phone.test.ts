import { isStrayTap } from './double-tap';

const at = (timestamp, pageY = 40) => ({ nativeEvent: { timestamp, pageX: 350, pageY } });

test.each([
  ['at once, on the control that took its place', 'Edit', at(1150), true],
  ['at once, on the same control', 'Save', at(1150), false],
  ['at once, somewhere else', 'Edit', at(1150, 84), false],
  ['a moment later', 'Edit', at(1400), false],
  ['by a screen reader', 'Edit', { nativeEvent: {} }, false],
])('a second tap %s', (_, control, event, isStray) => {
  isStrayTap('Save', undefined);
  expect(isStrayTap('Save', at(1000))).toBe(false);
  expect(isStrayTap(control, event)).toBe(isStray);
});
