import { CsvError, parse, type Options } from 'csv-parse'
import { parse as parseAtOnce } from 'csv-parse/sync'
import { isUtf8 } from 'node:buffer'
import { Readable } from 'node:stream'
import { setImmediate as breathe } from 'node:timers/promises'
import { invalidField } from '../../core/errors'
import { columnNamed } from './cells'

const delimiters = [',', ';', '\t', '|']
const sliceBytes = 64 * 1024

const asPeopleSaveIt: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
}

export const isHeader = (cells: string[]) => cells.filter(columnNamed).length >= 3

/** The delimiter is the one that makes a header out of one of the first rows. */
function findDelimiter(start: Buffer) {
  const delimiter = delimiters.find((delimiter) =>
    parseAtOnce(start, { ...asPeopleSaveIt, delimiter, to: 50, skip_records_with_error: true }).some(
      isHeader,
    ),
  )
  if (delimiter) return delimiter
  throw invalidField(
    'file',
    'No header row names the columns. Start from the template, and save it as "CSV UTF-8"',
  )
}

/** Other requests get a turn between slices. */
async function* slicesOf(file: Buffer) {
  for (let start = 0; start < file.length; start += sliceBytes) {
    yield file.subarray(start, start + sliceBytes)
    await breathe()
  }
}

/** Every row of a CSV file that is not empty, numbered as a spreadsheet shows it. */
export async function* rowsOf(file: Buffer) {
  if (!isUtf8(file)) {
    throw invalidField('file', 'It is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8"')
  }
  const parser = parse({ ...asPeopleSaveIt, delimiter: findDelimiter(file.subarray(0, sliceBytes)) })
  let row = 0
  try {
    for await (const record of Readable.from(slicesOf(file)).pipe(parser)) {
      row++
      const cells = (record as string[]).map((cell) => cell.trim())
      if (cells.some(Boolean)) yield { row, cells }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw invalidField(
      'file',
      `A quotation mark in row ${Number(error.records) + 1} is out of place or never closed`,
    )
  }
}
