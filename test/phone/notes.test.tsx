import { createNote, launch, relaunch, see, tap, toasts } from './app';
import { screen } from '@testing-library/react-native';
import { systemClipboard } from '../fakes/expo-clipboard';

test('a new install has no notes and the 7 built-in templates', async () => {
  await launch();
  expect(await see('No notes yet')).toBeOnTheScreen();
  await tap('Templates', 'tab');
  expect(screen.getAllByTestId('template-built-in')).toHaveLength(7);
});

test('a note made from a template is copied from, and is there after a restart', async () => {
  await launch();
  await createNote('Vehicle', 'Family car', { 'Plate number': 'ABC 1234' });
  await tap(/ABC 1234/);
  expect(systemClipboard.text).toBe('ABC 1234');
  expect(toasts()).toEqual(['Saved', 'Copied']);
  await relaunch();
  expect(await see('Family car')).toBeOnTheScreen();
});
