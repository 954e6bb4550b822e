import Papa from 'papaparse';

export type Cell = string | number | null | false;

/** Excel takes a file for UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^[\s\0-\x1f]*[=+\-@＝＋－＠]|^[\t\r]/;

/** With the separator that Russian Excel expects, and no cell that would run as a formula. */
export const csvLines = (rows: Cell[][]) =>
  rows.length
    ? `${Papa.unparse(
        rows.map((row) => row.map((cell) => (cell === false ? null : cell))),
        { delimiter: ';', escapeFormulae: FORMULA },
      )}\r\n`
    : '';

export const csvDay = (day: string) => day.split('-').reverse().join('.');
export const csvAmount = (kopecks: number) => (kopecks / 100).toFixed(2).replace('.', ',');
