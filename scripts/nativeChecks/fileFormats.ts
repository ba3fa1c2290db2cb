import { inboxItemSchema } from '../../src/domain/inboxItem';
import { MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from '../../src/domain/place';
import { findCaptures, reportDifferences } from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';

const SWIFT_FIELD = /^ {2}let (\w+)/gm;

function checkInboxFormat(tree: SourceTree): string[] {
  const swift = readAllText(tree, 'ios', /\/InboxItem\.swift$/);
  const kotlin = readAllText(tree, 'android', /\/share\/\w+\.kt$/);
  const findSwiftLimit = (name: string) =>
    findCaptures(swift, new RegExp(`${name} = (\\d+)`, 'g'));
  const findKotlinLimit = (name: string) =>
    findCaptures(kotlin, new RegExp(`${name} = ([\\d_]+)`, 'g')).map(digits =>
      digits.replaceAll('_', ''),
    );
  const fieldNames = Object.keys(inboxItemSchema.shape);
  const nameLimit = [String(MAX_PLACE_NAME_LENGTH)];
  const noteLimit = [String(MAX_NOTE_LENGTH)];

  return [
    ...reportDifferences(
      'Inbox fields in Kotlin',
      findCaptures(kotlin, /\.put\("(\w+)"/g),
      fieldNames,
    ),
    ...reportDifferences(
      'Inbox fields in Swift',
      findCaptures(swift, SWIFT_FIELD),
      fieldNames,
    ),
    ...reportDifferences(
      'Name limit in Swift',
      findSwiftLimit('maxNameLength'),
      nameLimit,
    ),
    ...reportDifferences(
      'Note limit in Swift',
      findSwiftLimit('maxNoteLength'),
      noteLimit,
    ),
    ...reportDifferences(
      'Name limit in Kotlin',
      findKotlinLimit('NAME_LENGTH'),
      nameLimit,
    ),
    ...reportDifferences(
      'Note limit in Kotlin',
      findKotlinLimit('NOTE_LENGTH'),
      noteLimit,
    ),
    ...reportDifferences(
      'Shared text limit in Kotlin',
      findKotlinLimit('TEXT_LENGTH'),
      findSwiftLimit('maxTextLength'),
    ),
  ];
}

function checkWidgetFormat(tree: SourceTree): string[] {
  const contentInterface = findCaptures(
    tree.readText('src/services/device.ts'),
    /^export interface WidgetContent \{(.*?)^\}/gms,
  ).join();
  const fieldNames = [
    'version',
    ...findCaptures(contentInterface, /^ +(\w+):/gm),
  ];

  return [
    ...reportDifferences(
      'Widget fields in Swift',
      findCaptures(
        readAllText(tree, 'ios', /\/WidgetContent\.swift$/),
        SWIFT_FIELD,
      ),
      fieldNames,
    ),
    ...reportDifferences(
      'Widget fields in Kotlin',
      findCaptures(
        readAllText(tree, 'android', /\/WidgetFile\.kt$/),
        /\.(?:get|opt)\w+\("(\w+)"\)/g,
      ),
      fieldNames,
    ),
  ];
}

export function checkFileFormats(tree: SourceTree): string[] {
  return [...checkInboxFormat(tree), ...checkWidgetFormat(tree)];
}
