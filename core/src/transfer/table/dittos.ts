const DITTO = /^\s*(?:ditto|do\.|idem|as above|same as above|["\u201c\u201d\u3003]|'')\s*$/i;
const DITTO_IN_ROW = /ditto|do\.|idem|as above|["\u201c\u201d\u3003]|''/i;

/** A function that takes each row in turn, and gives a ditto the cell above it. */
export function createDittoReader() {
  let above: string[] = [];
  return (cells: string[]): string[] =>
    (above = DITTO_IN_ROW.test(cells.join())
      ? cells.map((cell, at) => (DITTO.test(cell) ? (above[at] ?? '') : cell))
      : cells);
}
