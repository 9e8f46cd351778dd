import type { Fleet, FleetAircraft, FleetAirline } from '@spotting/core/wire/fleets';
import { catalog } from '@spotting/data/catalog';
import { asInput, type AircraftInput } from '../fleets/aircraftInput';
import { stateOf } from '../fleets/editAircraft';
import { html, type Html } from './html';
import { hiddenFields, table, type Page } from './layout';

const SOURCES = {
  'model-compiled': 'Starter, model-compiled',
  'faa-register': 'Starter, FAA register',
  operator: 'Operator',
};

const dateOf = ({ fleetUpdatedAt }: FleetAirline) => fleetUpdatedAt.slice(0, 10);

export const describeType = (code: string): string =>
  `${code} (${catalog.aircraftType(code)?.name ?? 'not in the type table'})`;

export const aircraftLink = ({ registrationKey, registrationDisplay }: FleetAircraft): Html =>
  html`<a href="/admin/aircraft/${registrationKey}">${registrationDisplay}</a>`;

export const airlinesPage = (airlines: FleetAirline[]): Page => ({
  title: 'Fleets',
  body: table(
    ['Airline', 'Code', 'Source', 'Date'],
    airlines.map((airline) => [
      html`<a href="/admin/fleets/${airline.id}">${airline.name}</a>`,
      airline.id,
      SOURCES[airline.fleetSource],
      dateOf(airline),
    ]),
  ),
});

const option = (value: string, label: string, chosen: string) =>
  html`<option value="${value}" ${value === chosen && 'selected'}>${label}</option>`;

const aircraftFields = ({
  registration = '',
  type = '',
  status = 'active',
}: Partial<AircraftInput>) =>
  html`<label
      >Registration <input name="registration" value="${registration}" size="12" required
    /></label>
    <label>Type <input name="type" value="${type}" size="12" placeholder="A20N" required /></label>
    <label
      >Status
      <select name="status">
        ${option('active', 'Active', status)}${option('stored', 'Stored', status)}
      </select></label
    >`;

export function fleetPage({ airline, aircraft }: Fleet, typed: Partial<AircraftInput> = {}): Page {
  const active = aircraft.filter(({ status }) => status === 'active').length;
  return {
    title: airline.name,
    body: html`<p>
        ${active} active, ${aircraft.length - active} stored. ${SOURCES[airline.fleetSource]},
        ${dateOf(airline)}.
        <a href="/admin/fleets/${airline.id}/csv">Download as CSV</a> ·
        <a href="/admin/disagreements/${airline.id}">Compare with the register</a>
      </p>
      <form method="post" action="/admin/fleets/${airline.id}">
        ${aircraftFields(typed)}
        <button>Add aircraft</button>
      </form>
      ${table(
        ['Registration', 'Type', 'Status'],
        aircraft.map((one) => [aircraftLink(one), describeType(one.aircraftTypeCode), one.status]),
      )}`,
  };
}

export function aircraftPage(
  aircraft: FleetAircraft,
  airlines: FleetAirline[],
  typed?: AircraftInput,
): Page {
  const { registrationKey, registrationDisplay } = aircraft;
  const values = typed ?? asInput(aircraft);
  return {
    title: registrationDisplay,
    body: html`<form method="post" action="/admin/aircraft/${registrationKey}">
        <label
          >Airline
          <select name="airline">
            ${airlines.map(({ id, name }) => option(id, name, values.airline))}
          </select></label
        >
        ${aircraftFields(values)} ${hiddenFields({ seen: stateOf(aircraft) })}
        <button>Save</button>
      </form>
      <p>A stored aircraft stays in the list, and does not count towards progress.</p>
      <form action="/admin/aircraft/${registrationKey}/remove">
        <button class="danger">Remove from the fleet</button>
      </form>`,
  };
}

export const removalPage = (aircraft: FleetAircraft, back: string): Page => ({
  title: `Remove ${aircraft.registrationDisplay}?`,
  body: html`<p>
      ${describeType(aircraft.aircraftTypeCode)} leaves the ${aircraft.airlineId} list on every
      phone. No user's entries change.
    </p>
    <form method="post" action="/admin/aircraft/${aircraft.registrationKey}/remove">
      ${hiddenFields({ seen: stateOf(aircraft), back })}
      <button class="danger">Remove ${aircraft.registrationDisplay}</button>
      <a href="/admin/${back}/${aircraft.airlineId}">Keep it</a>
    </form>`,
});
