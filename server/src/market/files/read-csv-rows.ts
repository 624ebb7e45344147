import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

// An unclosed quotation mark would otherwise buffer the rest of the file as one cell.
const MAX_ROW_LENGTH = 1_000_000;

export interface CsvRow {
  cells: string[];
  rawText: string;
  lineNumber: number;
  bytesRead: number;
}

interface ParserOutput {
  record: string[];
  raw: string;
  info: { lines: number };
}

export async function* readCsvRows(filePath: string, delimiter: string): AsyncGenerator<CsvRow> {
  const fileStream = createReadStream(filePath);
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    raw: true,
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  const decompressor = /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough();
  // `pipeline` destroys `parser` with any upstream error, so the loop below throws it.
  pipeline(fileStream, decompressor, decodeUtf8, parser, () => {});

  for await (const { record, raw, info } of parser as AsyncIterable<ParserOutput>) {
    yield { cells: record, rawText: raw, lineNumber: info.lines, bytesRead: fileStream.bytesRead };
  }
}

/** Fails on another encoding instead of corrupting titles and currency symbols. */
async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new Error(
        'The file is not UTF-8 text. Save it as "CSV UTF-8", with a .gz name if it is gzipped.',
      );
    }
    yield text;
  }
}
