import type { CsvRow } from '../../csv/csvRows';
import { openCsv, type CsvTable } from '../../csv/csvTable';
import { tidy } from '../cellText';
import { createHeadingReader } from '../list/headingLine';
import { createListNames } from '../list/listNames';
import { withoutMarkup } from '../markup';
import { holdsRegistration, registrationShape } from '../registrationShapes';
import { createTimeReader } from '../row/rowTime';
import type { ImportChoices, ImportSources, RowSource, RowWords, SourceRow } from '../source';
import { splitAircraftCell } from './aircraftCell';
import { createDittoReader } from './dittos';
import { COLUMN_NAMES, type ColumnName } from './headings';
import { layoutOf, type Layout } from './layout';
import { createWordsReader } from './tableWords';

const SAMPLE_ROWS = 60;
const MARKDOWN_RULE = /^ *\|? *:?-{3,}:? *\|/m;
const MARKDOWN_HEAD = 4096;

function sampleOf(table: CsvTable<ColumnName>): string[][] {
  for (const { rows } of table.batches()) {
    if (rows.length > 0) return rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  }
  return [];
}

/** Whether the row that looks most like headings is that, and not a line of a plain list. */
function hasHeadings(
  { headings, columns }: CsvTable<ColumnName>,
  layout: Layout,
  sample: string[][],
) {
  const named = Object.keys(columns).length;
  if (headings.filter(Boolean).length < 2 || headings.some(holdsRegistration)) return false;
  const isRegular =
    sample.filter((cells) => cells.length === headings.length).length * 2 > sample.length;
  const isUnnamedTable = layout.columns.date.length > 0 && !/\d/.test(headings.join());
  return named > 1 || (isRegular && (named === 1 || isUnnamedTable));
}

/** The text as a table under its headings, or undefined if it is a plain list. */
export function openTable(text: string, sources: ImportSources, choices: ImportChoices) {
  const table = openCsv(text, COLUMN_NAMES);
  const sample = sampleOf(table);
  const layoutWith = (chosen: ImportChoices) =>
    layoutOf(table.headings, table.columns, sample, chosen);
  if (!hasHeadings(table, layoutWith({}), sample)) return undefined;

  const layout = layoutWith(choices);
  const wordsOf = createWordsReader(layout, sources.now);
  const timeOf = createTimeReader(sources.now);
  const names = createListNames(sources);
  const readHeading = createHeadingReader(names);
  const hasOneAircraftColumn =
    layout.columns.registration.length + layout.columns.type.length === 1;
  const isMarkdown = !layout.isOwnExport && MARKDOWN_RULE.test(text.slice(0, MARKDOWN_HEAD));
  const lacksDate = layout.columns.date.length === 0;
  const lacksPlace = layout.columns.airport.length + layout.columns.origin.length === 0;

  // Sorting a sheet moves rows above its headings, where a title is too.
  const isTitle = ({ cells }: CsvRow, { registration = '', when }: RowWords) =>
    !cells.some(holdsRegistration) &&
    !(/\d|^[A-Z]+$/.test(registration) && registrationShape(registration)) &&
    cells.filter(tidy).length <= (when.date ? 2 : Math.max(2, cells.length / 2));

  const source: RowSource = function* () {
    // With no column for them, a date or a place on a row of its own holds for the rows below.
    let day: RowWords['when'] | undefined;
    let place: string | undefined;
    const withoutDittos = createDittoReader();

    function isHeading({ cells, line }: CsvRow): boolean {
      const [only, ...more] = cells.filter(tidy);
      if (!only || more.length > 0 || holdsRegistration(only)) return !only;
      const heading = readHeading(only);
      if (!heading || (heading.place && !heading.isKnownPlace)) return false;
      const isAbove = line < table.headerLine;
      if (lacksDate && heading.date && !(isAbove && choices.date)) day = timeOf(heading.date, '');
      if (lacksPlace && !(isAbove && choices.airportIcao)) place = heading.place ?? place;
      return Boolean((lacksDate && heading.date) || (lacksPlace && heading.place));
    }

    function read(row: SourceRow): SourceRow {
      const isAbove = row.line < table.headerLine;
      if (row.problem && !isAbove) return row;
      if (isMarkdown) row.cells = row.cells.map(withoutMarkup);
      if (!layout.isOwnExport && !isAbove) row.cells = withoutDittos(row.cells);
      const words = wordsOf(row.cells);
      const mayBeHeading = isAbove || lacksDate || lacksPlace || !words.when.date;
      if ((mayBeHeading && isHeading(row)) || (isAbove && isTitle(row, words))) {
        return { ...row, problem: undefined };
      }
      if (hasOneAircraftColumn) splitAircraftCell(words, names);
      if (day && !words.when.dateText) words.when = { ...words.when, ...day };
      if (place) words.airport = place;
      if (!row.problem) row.words = [words];
      return row;
    }

    for (const { rows, progress } of table.batches({ withRowsAbove: true })) {
      yield { rows: rows.map(read), progress };
    }
  };
  return { layout, source };
}
