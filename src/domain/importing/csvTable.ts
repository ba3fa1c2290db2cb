import Papa from 'papaparse';
import { fail, succeed, type Result } from '../result';
import { parseHeader, type Header } from './csvColumns';
import type { ImportError } from './types';

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: Header;
  /** The rows below the header that are not empty. */
  records: CsvRecord[];
}

interface Layout {
  delimiter: string;
  header: Header;
  headerRowNumber: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;

/** A table that is copied from Markdown can have a code fence, and dashes below its header. */
const BLANK_OR_MARKDOWN = /^\s*(?:(?:```+\w*|:?-+:?)\s*)?$/;

function hasContent(cell: string): boolean {
  return !BLANK_OR_MARKDOWN.test(cell);
}

/** Finds the delimiter and the row that give the most recognized columns, which skips title and `sep=` rows. */
function findLayout(text: string): Layout | null {
  let best: Layout | null = null;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [index, cells] of data.entries()) {
      const header = parseHeader(cells);
      if (header && header.columns.size > (best?.header.columns.size ?? 0)) {
        best = { delimiter, header, headerRowNumber: index + 1 };
      }
    }
  }
  return best;
}

/** Splits `text`, whose line breaks are `\n`, and stops at the first row past `maxRowCount`. */
export function parseCsvTable(
  text: string,
  maxRowCount: number,
): Result<CsvTable, ImportError> {
  const layout = findLayout(text);
  if (!layout) {
    return fail('missingHeader');
  }
  const { delimiter, header, headerRowNumber } = layout;
  const records: CsvRecord[] = [];
  let result: Result<CsvTable, ImportError> = succeed({ header, records });
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (rowNumber > headerRowNumber && cells.some(hasContent)) {
        records.push({ rowNumber, cells });
      }
      // After a stray quote, a cell with a line break holds the rows that follow it.
      const hasUnclosedQuote = errors.some(
        ({ code }) =>
          code === 'MissingQuotes' || cells.some(cell => cell.includes('\n')),
      );
      if (hasUnclosedQuote || records.length > maxRowCount) {
        result = fail(hasUnclosedQuote ? 'unclosedQuote' : 'tooManyRows');
        parser.abort();
      }
    },
  });
  return result;
}
