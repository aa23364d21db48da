import { getQuantile } from './statistics';

/** @returns {string} The quantiles at `fractions`, separated by slashes. */
export function formatQuantiles(values, fractions, decimalCount = 1) {
  return fractions
    .map(fraction => getQuantile(values, fraction).toFixed(decimalCount))
    .join(' / ');
}

/** @returns {string} How many of `items` satisfy `predicate`, as "3 of 4". */
export function formatCount(items, predicate) {
  return `${items.filter(predicate).length} of ${items.length}`;
}

/** Prints a table as Markdown; the keys of its first row are the columns. */
export function printTable({ title, rows }) {
  const columns = Object.keys(rows[0]);
  const lines = [
    columns,
    columns.map(() => '---'),
    ...rows.map(row => columns.map(column => row[column])),
  ].map(cells => `| ${cells.join(' | ')} |`);
  console.log(`### ${title}\n\n${lines.join('\n')}\n`);
}
