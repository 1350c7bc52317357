/** ISO/IEC 7812-1, annex B. */
export function passesLuhn(digits: string): boolean {
  const terms = Array.from(digits, (digit, index) => {
    const term = Number(digit) * ((digits.length - index) % 2 === 0 ? 2 : 1);
    return term > 9 ? term - 9 : term;
  });
  return terms.reduce((sum, term) => sum + term, 0) % 10 === 0;
}
