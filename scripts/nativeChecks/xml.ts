import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import type { SourceTree } from './sourceTree';

const PLIST_FILE = /\.(plist|entitlements|xcprivacy)$/;
const OTHER_XML_FILE = /\.(xml|storyboard|xcscheme)$/;

/** Each parser accepts an error that another one rejects. */
function assertValidXml(filePath: string, text: string): void {
  // Rejects a bare `&`.
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Its replacement is a separate package with the same check.
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(`line ${validation.err.line}: ${validation.err.msg}`);
  }
  // Rejects an undeclared namespace prefix.
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
  // Rejects a key without a value.
  if (PLIST_FILE.test(filePath)) {
    parsePlist(text);
  }
}

export function checkXmlSyntax(tree: SourceTree): string[] {
  return [
    ...tree.listFiles('ios', PLIST_FILE),
    ...tree.listFiles('ios', OTHER_XML_FILE),
    ...tree.listFiles('android', OTHER_XML_FILE),
  ].flatMap(filePath => {
    try {
      assertValidXml(filePath, tree.readText(filePath));
      return [];
    } catch (error) {
      return [`${filePath}: ${String(error)}`];
    }
  });
}
