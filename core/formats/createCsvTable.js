import Papa from 'papaparse';

import { OSM_AUTHOR } from '../text/osmCredit.js';

// Without a byte order mark, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

// Some locales split on a semicolon or tab, which could start a formula in an unquoted cell.
const hasSeparator = (value) => /[;\t]/.test(value);
const applyDecimalComma = (value) =>
  typeof value === 'number' ? String(value).replace('.', ',') : value;

/**
 * A table for spreadsheets. `columns` maps each heading to a function from an item to its value.
 * `usesDecimalComma` selects the dialect that Excel expects in such locales, with semicolons.
 */
export function createCsvTable(columns, { usesDecimalComma }) {
  const delimiter = usesDecimalComma ? ';' : ',';
  const valueGetters = Object.values(columns);
  const parts = [BYTE_ORDER_MARK + [...Object.keys(columns), 'attribution'].join(delimiter)];

  return {
    addRows(items, hasOsmData) {
      if (items.length === 0) return;
      const rows = items.map((item) => {
        const row = valueGetters.map((getValue) => getValue(item));
        row.push(hasOsmData ? `© ${OSM_AUTHOR}` : null);
        return usesDecimalComma ? row.map(applyDecimalComma) : row;
      });
      parts.push(Papa.unparse(rows, { delimiter, newline: NEWLINE, quotes: hasSeparator }));
    },

    finishFile: () => parts.join(NEWLINE) + NEWLINE,
  };
}
