import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/utf-8';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { analyse } from 'chardet';
import { MOST_ROWS, notATable, tooManyRows } from './limits';

/** chardet is slow, and only the bytes from the first accent or mark on tell it anything. */
function decode(bytes: Uint8Array): string {
  const from = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const unicode = analyse(bytes.subarray(from, from + 1024)).find(
    ({ name, confidence }) => /^UTF-(8|16)/.test(name) && confidence >= 80,
  );
  return new TextDecoder(unicode?.name ?? 'windows-1252').decode(bytes);
}

/** Refuses a far too long file before the work of decoding it. A cell may span a few lines. */
function refuseManyLines(bytes: Uint8Array): void {
  let lines = 0;
  let hasText = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    if (byte > 0x40) hasText = true;
    else if (hasText && (byte === 0x0a || byte === 0x0d)) {
      hasText = false;
      if (++lines > MOST_ROWS * 8) throw tooManyRows();
    }
  }
}

/** The separator that most lines have. A count of marks is misled by "RCB, FB, LCB" in a cell. */
function separatorOf(text: string): string {
  const lines = text
    .slice(0, 8192)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/);
  const linesWith = (mark: string): number => lines.filter((line) => line.includes(mark)).length;
  return ['\t', ';', ','].reduce((best, mark) => (linesWith(mark) > linesWith(best) ? mark : best));
}

/** Control characters, or the opening of a PDF, a web page, JSON or rich text. */
const NOT_DELIMITED =
  /[\x00-\x08\x0e-\x19]|^\s*(%PDF|<(\?xml|!doctype|html|table|svg)|\{\\rtf|[{[]\s*["{])/i;

/** The file as text under a `sep=` line, which also stops SheetJS guessing at other formats. */
export function delimitedText(bytes: Uint8Array): string {
  if (NOT_DELIMITED.test(decode(bytes.subarray(0, 1024)))) throw notATable();
  refuseManyLines(bytes);
  const text = decode(bytes);
  const declared = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i.exec(text);
  const body = text.slice(declared?.[0].length ?? 0).replace(/([,;\t\n])[ \u00A0]+"/g, '$1"');
  return `sep=${declared?.[1] ?? separatorOf(body)}\n${body}\n`;
}
