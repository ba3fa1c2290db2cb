/** The first group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** Reports each expected value that `subject` lacks. */
export function reportMissing(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] {
  return [...new Set(expected)]
    .filter(value => !actual.includes(value))
    .map(value => `${subject}: "${value}" is missing`);
}

/** Reports each value of `subject` that is not expected. */
export function reportUnexpected(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] {
  return [...new Set(actual)]
    .filter(value => !expected.includes(value))
    .map(value => `${subject}: "${value}" is unexpected`);
}

/** Compares as sets, and reports each missing and each unexpected value. */
export function reportDifferences(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] {
  return [
    ...reportMissing(subject, actual, expected),
    ...reportUnexpected(subject, actual, expected),
  ];
}
