import { CsvError } from '../../csv/csvError';
import { wallClockAt } from '../../time/observedAt';
import { readDate } from '../dateText';
import { withoutMarkup } from '../markup';
import { createTimeReader } from '../row/rowTime';
import type { ImportChoices, ImportSources, RowSource, RowWords, SourceRow } from '../source';
import { readAircraftLine, type Sighting } from './aircraftLine';
import { asFlightLine } from './flightLine';
import { createHeadingReader, isYear, takeDate, type Heading } from './headingLine';
import { createListNames } from './listNames';
import { readSharedHeading, readSharedLine } from './sharedLine';

const MAX_LINES = 200_000;
const MAX_LINE_LENGTH = 10_000;
const LINES_PER_BATCH = 16;
const BULLET =
  /^(?:[\s#>*\u00b7\u2022\u25a0-\u27bf\u{1f000}-\u{1faff}]|\ufe0f|[-\u2013\u2014+]\s|\[[ x]\])+/u;
const NUMBERING = /^\s*\d{1,4}[.)]\s+(?=\S)/;

const PROSE = 'This reads as a sentence, which may name aircraft that were not seen.';
const NO_PATTERN = 'There is no registration, date or place on this line.';
const TOO_LONG = `The line has over ${MAX_LINE_LENGTH} characters. Break it into shorter ones.`;

/** Plain text as a source of rows: aircraft, under the dates and places that hold for them. */
export function openList(text: string, sources: ImportSources, choices: ImportChoices): RowSource {
  const lines = text.split(/\r\n?|[\n\u2028\u2029]/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) {
    throw new CsvError(`The list has over ${MAX_LINES} lines. Split it into smaller ones.`);
  }
  const names = createListNames(sources);
  const readHeading = createHeadingReader(names);
  const timeOf = createTimeReader(sources.now, { isOwnExport: true });
  const plain = (at: number) =>
    withoutMarkup((lines[at] ?? '').slice(0, MAX_LINE_LENGTH))
      .replace(/[^\S\t]/g, ' ')
      .replace(BULLET, '')
      .trim();

  return function* () {
    let day: Heading = {};
    let place: Pick<RowWords, 'airport' | 'placeName'> = {};
    let isShared = false;
    let year: string | undefined;

    /** A date with no year takes the one above it in the list, or else the user's, but is never ahead. */
    function whenOf({ date = '', lacksYear }: Heading, time = '') {
      if (!lacksYear) return timeOf(date, time);
      const today = wallClockAt(sources.now).date;
      const thisYear = Number((choices.date ?? today).slice(0, 4));
      const isAhead = String(readDate(`${date} ${thisYear}`, thisYear)) > today;
      const when = timeOf(`${date} ${year ?? thisYear - Number(isAhead)}`, time);
      return { ...when, dateText: date, isRough: year === undefined };
    }

    function wordsOf({ found, remarks }: Sighting, on: Heading, isExact = false): RowWords {
      const { time, ...said } = found;
      const where = said.airport ? {} : place;
      return { ...said, ...where, when: whenOf(on, time), remarks, isExact };
    }

    /** A name that no table knows may be a place, a title or a signature. */
    function isPlace({ date, isKnownPlace }: Heading, at: number): boolean {
      const isBesideDate = [at - 1, at + 1].some((near) => readHeading(plain(near))?.date);
      const startsSection = plain(at - 1) === '' && (place.airport ?? !choices.airportIcao);
      return Boolean(
        isKnownPlace ||
        date ||
        startsSection ||
        (isBesideDate && !holdsPlace(at - 1) && !holdsPlace(at - 2)),
      );
    }
    const holdsPlace = (at: number) => readHeading(plain(at))?.isKnownPlace;

    function follow(heading: Heading): void {
      if (heading.date) day = heading;
      if (heading.place) place = { airport: heading.place };
      year = /(?:19|20)\d\d/.exec(heading.date ?? '')?.[0] ?? year;
      isShared = false;
    }

    function read(line: string, at: number): Pick<SourceRow, 'words' | 'problem'> {
      const shared = readSharedHeading(line);
      if (shared) {
        const { date, ...where } = shared;
        follow({ date });
        [place, isShared] = [where, true];
        return {};
      }
      const found = isShared && readSharedLine(line, sources.catalog);
      if (found) return { words: [wordsOf({ found, remarks: [] }, day, true)] };

      const { rest, ...own } = takeDate(line);
      const hasPlace = Boolean(place.airport ?? choices.airportIcao);
      const flight = own.date && asFlightLine(rest, names);
      const sightings = isYear(line)
        ? []
        : readAircraftLine(
            flight || rest.replace(NUMBERING, ''),
            names,
            !flight && Boolean(own.date || !hasPlace),
          );
      if (sightings === 'prose') return { problem: PROSE };
      const words = sightings.map((one) => wordsOf(one, own.date ? own : day));
      if (flight && !hasPlace) for (const one of words) one.likelyKind = 'flown';
      if (words.length > 0) return { words };

      const heading = readHeading(line);
      if (!heading || (heading.place && !isPlace(heading, at))) return { problem: NO_PATTERN };
      follow(heading);
      return {};
    }

    let rows: SourceRow[] = [];
    for (const [at, written] of lines.entries()) {
      const line = plain(at);
      // A rule or a row of stars is as empty as an empty line.
      if (!/[^\s!-/:-@[-`{-~\u2013\u2014]/.test(line)) continue;
      const outcome = written.length > MAX_LINE_LENGTH ? { problem: TOO_LONG } : read(line, at);
      if (rows.push({ line: at + 1, row: at + 1, cells: [written], ...outcome }) < LINES_PER_BATCH)
        continue;
      yield { rows, progress: at / lines.length };
      rows = [];
    }
    yield { rows, progress: 1 };
  };
}
