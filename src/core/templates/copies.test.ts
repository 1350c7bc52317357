import { content } from '../../../test/fakes/vault';
import { problemsOf } from '../notes/validation';
import { titleOfCopy } from './copies';

const marked = (title) => `${title} (copy)`;

test('a copy’s title is marked as such', () => {
  expect(titleOfCopy('Car', marked)).toBe('Car (copy)');
});

test.each(['L', '🚗'])('the copy of a title of 120 %s stays within the limit', (character) => {
  const title = titleOfCopy(character.repeat(120), marked);
  expect(title).toBe(`${character.repeat(112)}… (copy)`);
  expect(problemsOf(content(title), undefined).size).toBe(0);
});
