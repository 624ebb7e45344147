export type TableCell = string | number;

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Aligns text to the left of its column and numbers to the right. */
export function formatTable(rows: readonly (readonly TableCell[])[]): string {
  const formatCell = (cell: TableCell = '') =>
    typeof cell === 'number' ? formatCount(cell) : cell;
  const getWidth = (column: number) => Math.max(...rows.map(row => formatCell(row[column]).length));
  const alignCell = (cell: TableCell, column: number) =>
    typeof cell === 'number'
      ? formatCell(cell).padStart(getWidth(column))
      : cell.padEnd(getWidth(column));
  return rows.map(row => row.map(alignCell).join('  ').trimEnd()).join('\n');
}
