/** Formats `rows` as left-aligned plain-text columns. The first row is the header. */
export function formatTable(rows: readonly (readonly string[])[]): string {
  const [header = []] = rows;
  const columnWidths = header.map((_, column) => Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  const lines = rows.map((row) =>
    row.map((cell, column) => cell.padEnd(columnWidths[column] ?? 0)).join('  '),
  );
  return lines.map((line) => line.trimEnd()).join('\n');
}
