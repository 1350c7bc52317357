import { toLatinDigits } from '../characters';
import { addressLines, type Address } from '../notes/note';
import { differing, onOneLine, type Form } from './form';

export function addressForms(address: Address): Form[] {
  const lines = addressLines(address);
  const text = onOneLine(lines);
  const forms: Form[] = [
    { id: 'one-line', text },
    { id: 'latin-digits', text: toLatinDigits(text) },
  ];
  return differing(forms, lines.join('\n'));
}
