import { indexOf, titlesFor } from '../../../test/fakes/search';
import { readSample, testWithSamples } from '../../../test/samples';

for (const [saved, typed] of [
  ['en', 'ar'],
  ['ar', 'en'],
]) {
  testWithSamples(`${typed} labels find their ${saved} titles among the first five`, () => {
    const pairs = JSON.parse(readSample('label-pairs.json').toString());
    const index = indexOf(...pairs.map((pair) => pair[saved]));
    const found = pairs.filter((pair) => titlesFor(index, pair[typed], 5).includes(pair[saved]));
    expect(found.length / pairs.length).toBeGreaterThanOrEqual(0.9);
  });
}
