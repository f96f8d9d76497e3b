import Papa from 'papaparse';

/** Returns the rows of CSV `content` as objects keyed by header. */
export function parseCsvRecords(content) {
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}
