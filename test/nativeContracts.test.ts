import path from 'node:path';
import { checkFileFormats } from '../scripts/nativeChecks/fileFormats';
import { checkIdentifiers } from '../scripts/nativeChecks/identifiers';
import {
  openSourceTree,
  type SourceTree,
} from '../scripts/nativeChecks/sourceTree';

const tree = openSourceTree(path.resolve(__dirname, '..'));

/** The source tree, with `search` replaced in the files whose path ends with `suffix`. */
function replaceInTree(
  suffix: string,
  search: string,
  replacement: string,
): SourceTree {
  return {
    ...tree,
    readText(filePath) {
      const text = tree.readText(filePath);
      return filePath.endsWith(suffix)
        ? text.replaceAll(search, replacement)
        : text;
    },
  };
}

describe('the inbox and widget files', () => {
  it('have the same fields in Swift, Kotlin and TypeScript', () => {
    expect(checkFileFormats(tree)).toEqual([]);
  });

  it.each([
    ['.swift', 'sharedAt', 'Inbox fields in Swift'],
    ['.kt', 'sharedAt', 'Inbox fields in Kotlin'],
    ['.swift', 'placeName', 'Widget fields in Swift'],
    ['.kt', 'placeName', 'Widget fields in Kotlin'],
  ])('fail the check if %s files rename %s', (suffix, field, subject) => {
    expect(checkFileFormats(replaceInTree(suffix, field, 'renamed'))).toContain(
      `${subject}: "${field}" is missing`,
    );
  });
});

describe('the bundle id, App Group and URL scheme', () => {
  it('are the same on both platforms and in TypeScript', () => {
    expect(checkIdentifiers(tree)).toEqual([]);
  });

  it('fail the check if Swift uses another App Group', () => {
    const changedTree = replaceInTree('.swift', 'group.app', 'group.other');

    expect(checkIdentifiers(changedTree)).toContain(
      'App Group in Swift: "group.other.platemark" is unexpected',
    );
  });

  it('fail the check if Kotlin uses another URL scheme', () => {
    const changedTree = replaceInTree('.kt', 'platemark://', 'other://');

    expect(checkIdentifiers(changedTree)).toContain(
      'URL scheme in Kotlin: "other" is unexpected',
    );
  });
});
