import { parse } from 'csv-parse/sync';
import { extractText, getDocumentProxy } from 'unpdf';

/** The text of each page, as a PDF reader finds it. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { text } = await extractText(document);
  await document.destroy();
  return text;
}

export const pdfText = async (bytes: Uint8Array): Promise<string> => (await pdfPages(bytes)).join('\n');

/** Strict about quotes and line ends. Pastel's two kinds of record differ in length. */
export const csvRows = (bytes: Buffer): string[][] =>
  parse(bytes, { bom: true, record_delimiter: '\r\n', relax_column_count: true });
