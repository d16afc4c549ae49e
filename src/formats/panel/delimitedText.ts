import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/utf-8';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { analyse } from 'chardet';
import { parse } from 'papaparse';
import { doubtAboutQuotes } from './doubts';
import { notATable, tooMuch, unreadable } from './limits';
import { addRow, type Sheet, type TableRow } from './tableRow';
import { unicodeAll } from './unicode';

const MOST_TEXT_BYTES = 2 * 1024 * 1024;
const MOST_LINES = 50_000;

/** All that there is in the empty rows that Excel can save below a table. */
const PADDING = new Set([...'\0\t\n\r ,;'].map((mark) => mark.charCodeAt(0)));

/** Control characters, or the opening of a PDF, a web page, JSON or rich text. */
const NOT_DELIMITED =
  /[\x00-\x08\x0e-\x19]|^\s*(%PDF|<(\?xml|!doctype|html|table|svg)|\{\\rtf|[{[]\s*["{])/i;

/** chardet is slow, and only the bytes from the first accent or mark on tell it anything. */
function decode(bytes: Uint8Array): string {
  const from = bytes.findIndex((byte) => byte > 0x7f);
  const matches = analyse(bytes.subarray(Math.max(0, from), from + 1025));
  const best = matches.find((one) => /^UTF-(8|16)/.test(one.name) && one.confidence >= 80);
  return new TextDecoder(best?.name ?? 'windows-1252').decode(bytes);
}

/** The separator that most lines have. A count of marks is misled by "RCB, FB, LCB" in a cell. */
function separatorOf(top: string): string {
  const lines = top.replace(/"[^"]*"/g, '').split('\n');
  const linesWith = (mark: string): number => lines.filter((line) => line.includes(mark)).length;
  // A tie goes to the mark that is least likely inside a cell.
  return ['\t', ';', ',', '|'].reduce((best, mark) =>
    linesWith(mark) > linesWith(best) ? mark : best,
  );
}

export function readText(file: Uint8Array): Sheet {
  // The end is rounded to a whole character of UTF-16.
  const bytes = file.subarray(0, (file.findLastIndex((byte) => !PADDING.has(byte)) + 2) & ~1);
  if (NOT_DELIMITED.test(decode(bytes.subarray(0, 1024)))) throw notATable();
  if (bytes.length > MOST_TEXT_BYTES) throw tooMuch('It holds over 2 MB of text');
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const [declaration = '', declared] = /^"?sep=(.)"?[,;\t]*(?=\n)/i.exec(text) ?? [];
  const separator = declared ?? separatorOf(text.slice(0, 8192));
  // People type a space before a quoted cell, and open a plain one with a "nickname".
  const body = text
    .slice(declaration.length && declaration.length + 1)
    .replace(/([,;\t\n])[ \u00A0]+"(?=[^\s",;])/g, '$1"')
    .replace(unicodeAll`(^|[,;\t\n])"(\p{L}[^"\n]*)"(?= *[^\s",;|])`, '$1“$2”');

  const rows: TableRow[] = [];
  let row = 0;
  parse<string[]>(body, {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      if (++row > MOST_LINES) throw tooMuch('It runs on for over 50,000 lines');
      if (errors.length > 0)
        throw unreadable(`A quotation mark on row ${row} is never closed, or is out of place.`);
      addRow(rows, row, data, { doubt: doubtAboutQuotes(data, separator) });
    },
  });
  return { name: '', separator, rows };
}
