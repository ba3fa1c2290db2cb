import { findCaptures, reportDifferences } from './comparison';
import { findPropertyNames, findSelectors, getBlock } from './objectiveC';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';

const OBJC_NAME = /@objc\(([\w:]+)\)/g;

/**
 * Compares each `*SwiftInterface.h` with the Swift classes that it declares, which no compiler
 * does. The first `@objc(name)` of a Swift file names its class, and the others its members.
 */
export function checkSwiftInterfaces(tree: SourceTree): string[] {
  const headers = readAllText(tree, 'ios', /SwiftInterface\.h$/);
  const membersByClass = new Map(
    tree.listFiles('ios', /\.swift$/).flatMap(filePath => {
      const [className, ...members] = findCaptures(
        tree.readText(filePath),
        OBJC_NAME,
      );
      return className ? [[className, members] as const] : [];
    }),
  );

  return findCaptures(headers, /^@interface (\w+)/gm).flatMap(className => {
    const declaration = getBlock(headers, `@interface ${className}`);
    return reportDifferences(
      `@objc members of ${className}`,
      membersByClass.get(className) ?? [],
      [...findSelectors(declaration), ...findPropertyNames(declaration)],
    );
  });
}
