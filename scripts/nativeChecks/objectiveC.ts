import { findCaptures } from './comparison';

const METHOD_SIGNATURE = /^[-+] ?\([^)]*\)([^;{]+)[;{]/gm;
const PROPERTY_NAME = /^@property .*?(\w+);$/gm;

/** The selectors of the methods that `source` declares or defines, such as `setIcon:resolve:`. */
export function findSelectors(source: string): string[] {
  return findCaptures(source, METHOD_SIGNATURE).map(signature =>
    signature.includes(':')
      ? findCaptures(signature, /(\w+:)\(/g).join('')
      : signature.trim(),
  );
}

export function findPropertyNames(source: string): string[] {
  return findCaptures(source, PROPERTY_NAME);
}

/** The text from `opening`, such as `@protocol NativeWidgetSpec`, to the next `@end`. */
export function getBlock(source: string, opening: string): string {
  const block = new RegExp(`^${opening}\\b.*?^@end`, 'ms').exec(source)?.[0];
  if (!block) {
    throw new Error(`No Objective-C source has "${opening}".`);
  }
  return block;
}
