import type { FleetAircraft } from '@spotting/core/wire/fleets';
import type { FleetChanges } from '../fleets/fleetChanges';
import { MAX_PROBLEMS, type RowProblem } from '../fleets/fleetCsv';
import { describeType } from './fleetPages';
import { html } from './html';
import { hiddenFields, section, table, type Page } from './layout';

export const UPLOAD_PAGE: Page = {
  title: 'Upload a CSV',
  body: html`<p>
      The file needs the columns <b>airline</b>, <b>registration</b>, <b>type</b> and
      <b>status</b> (active or stored). It replaces the whole list of each airline that it names.
      You see the changes before they are applied.
    </p>
    <form method="post" action="/admin/upload" enctype="multipart/form-data">
      <label>CSV file <input type="file" name="file" accept=".csv,.tsv,.txt" required /></label>
      <button>Preview changes</button>
    </form>`,
};

export function badRowsPage(problems: RowProblem[]): Page {
  const cutShort = problems.length === MAX_PROBLEMS ? ` These are the first ${MAX_PROBLEMS}.` : '';
  return {
    title: UPLOAD_PAGE.title,
    problem: `Nothing was applied. Correct these rows and upload the file again.${cutShort}`,
    body: html`${table(
      ['Line', 'Problem'],
      problems.map(({ line, reason }) => [line, reason]),
    )}
    ${UPLOAD_PAGE.body}`,
  };
}

export const summaryOf = ({ airlineIds, added, changed, removed }: FleetChanges): string =>
  `${airlineIds.join(', ')}: ${added.length} added, ${changed.length} changed, ${removed.length} removed.`;

const describe = (one: FleetAircraft) =>
  `${one.airlineId} ${one.registrationDisplay}, ${describeType(one.aircraftTypeCode)}, ${one.status}`;

/** The form carries the upload, so the server keeps nothing between the two steps. */
export function previewPage(changes: FleetChanges, form: { csv: string; digest: string }): Page {
  return {
    title: 'Preview',
    notice: `Not applied yet. ${summaryOf(changes)}`,
    body: html`<form method="post" action="/admin/upload/apply">
        ${hiddenFields(form)}
        <button>Apply these changes</button>
      </form>
      ${section(
        'To be removed',
        ['Aircraft'],
        changes.removed.map((one) => [describe(one)]),
      )}
      ${section(
        'To be changed',
        ['From', 'To'],
        changes.changed.map(({ before, after }) => [describe(before), describe(after)]),
      )}
      ${section(
        'To be added',
        ['Aircraft'],
        changes.added.map((one) => [describe(one)]),
      )}`,
  };
}
