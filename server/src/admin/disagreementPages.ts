import type { ListedAircraft } from '@spotting/core/register/aircraftLookup';
import type { FleetAircraft, FleetAirline } from '@spotting/core/wire/fleets';
import { asInput, type AircraftInput } from '../fleets/aircraftInput';
import { stateOf } from '../fleets/editAircraft';
import type { Disagreements } from '../register/disagreements';
import { aircraftLink, describeType } from './fleetPages';
import { html } from './html';
import { hiddenFields, section, table, type Page } from './layout';

export const disagreementsOverview = (all: [FleetAirline, Disagreements][]): Page => ({
  title: 'Disagreements',
  body: html`<p>
      Each fleet list, compared with the FAA register and with
      <a href="/admin/register">the one that you load</a>. Either side may be out of date.
    </p>
    ${table(
      ['Airline', 'Not in the register', 'Another type', 'Not in the list'],
      all.map(([{ id, name }, { unknown, otherType, lacking }]) => [
        html`<a href="/admin/disagreements/${id}">${name}</a>`,
        unknown.length,
        otherType.length,
        lacking.length,
      ]),
    )}`,
});

const fix = (label: string, action: string, fields: Record<string, string>) =>
  html`<form method="post" action="${action}">
    ${hiddenFields({ ...fields, back: 'disagreements' })}
    <button aria-label="${label}: ${fields.registration}">${label}</button>
  </form>`;

const change = (label: string, listed: FleetAircraft, fields: Partial<AircraftInput>) =>
  fix(label, `/admin/aircraft/${listed.registrationKey}`, {
    ...asInput(listed),
    ...fields,
    seen: stateOf(listed),
  });

const add = (airlineId: string, { registrationDisplay, aircraftTypeCode }: ListedAircraft) =>
  fix('Add', `/admin/fleets/${airlineId}`, {
    registration: registrationDisplay,
    type: aircraftTypeCode,
    status: 'active',
  });

export const disagreementsPage = (
  { id, name }: FleetAirline,
  { unknown, otherType, lacking }: Disagreements,
): Page => ({
  title: `${name}: disagreements`,
  body: html`<p>
      ${unknown.length + otherType.length + lacking.length === 0 && 'None was found.'}
      <a href="/admin/fleets/${id}">Open the list</a>
    </p>
    ${section(
      'Another type',
      ['Registration', 'The list', 'The register', 'Fix'],
      otherType.map(({ listed, registered: { aircraftTypeCode: type } }) => [
        aircraftLink(listed),
        describeType(listed.aircraftTypeCode),
        describeType(type),
        change(`Use ${type}`, listed, { type }),
      ]),
    )}
    ${section(
      'Not in the list',
      ['Registration', 'The register', 'Fix'],
      lacking.map(({ listed, registered }) => [
        registered.registrationDisplay,
        describeType(registered.aircraftTypeCode),
        listed
          ? change(`Move from ${listed.airlineId}`, listed, { airline: id })
          : add(id, registered),
      ]),
    )}
    ${section(
      'Not in the register',
      ['Registration', 'The list', 'Fix', 'Or'],
      unknown.map((listed) => [
        aircraftLink(listed),
        describeType(listed.aircraftTypeCode),
        change('Mark as stored', listed, { status: 'stored' }),
        html`<a href="/admin/aircraft/${listed.registrationKey}/remove?back=disagreements"
          >Remove…</a
        >`,
      ]),
    )}`,
});
