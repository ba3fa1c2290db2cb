import { fail, type Result } from '../result';
import { parseCsv } from './parseCsv';
import { parseGeoJson } from './parseGeoJson';
import { parseXml } from './parseXml';
import type { ImportError, ParsedFile } from './types';

/** Decodes `bytes` as UTF-8, with or without a BOM, and chooses the reader by the first characters. */
export function parseTextFile(
  fileName: string,
  bytes: Uint8Array,
  maxRowCount: number,
): Result<ParsedFile, ImportError> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n');
  } catch {
    return fail('notUtf8');
  }
  const start = text.trimStart().slice(0, 100);
  if (start === '') {
    return fail('noPlaces');
  }
  if (/^(?:\{|\[\s*[[\]{])/.test(start)) {
    return parseGeoJson(fileName, text, maxRowCount);
  }
  return start.startsWith('<')
    ? parseXml(fileName, text, maxRowCount)
    : parseCsv(fileName, text, maxRowCount);
}
