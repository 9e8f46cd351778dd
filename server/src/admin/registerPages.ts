import { openRegister } from '@spotting/core/register/openRegister';
import type { RegisterReading } from '@spotting/core/register/readRegisterFile';
import { MAX_REGISTER_BYTES } from '@spotting/core/register/registerBytes';
import { MAX_CREDIT_LENGTH, type RegisterInfo } from '@spotting/core/wire/register';
import { describeType } from './fleetPages';
import { html } from './html';
import { hiddenFields, table, type Page } from './layout';

const SAMPLE_SIZE = 8;
const OPEN_EXPORT_URL = 'https://github.com/Mictronics/aircraft-database';

const count = (value: number) => value.toLocaleString('en');

const describeRegister = ({ aircraftCount, loadedAt }: RegisterInfo) =>
  `${count(aircraftCount)} aircraft, loaded on ${loadedAt.slice(0, 10)}`;

export const registerPage = (inUse: RegisterInfo | undefined): Page => ({
  title: 'Aircraft register',
  body: html`${
      inUse
        ? html`<p>In use: ${describeRegister(inUse)}. ${inUse.credit}</p>
            <p><a href="/admin/register/remove">Remove this register…</a></p>`
        : html`<p>None is loaded. Phones use the built-in register alone.</p>`
    }
    <p>
      Load <b>icao24plus.zip</b> from <a href="${OPEN_EXPORT_URL}">the open aircraft database</a> as
      it is downloaded, or a CSV with the columns <b>registration</b> and <b>type</b>, and
      optionally <b>operator</b> and <b>construction number</b>. It may have up to
      ${MAX_REGISTER_BYTES / 1024 / 1024} MB. You see what it holds before it is used.
    </p>
    <form method="post" action="/admin/register" enctype="multipart/form-data">
      <label
        >Register file <input type="file" name="file" accept=".zip,.csv,.tsv,.txt" required
      /></label>
      <button>Preview register</button>
    </form>`,
});

export function registerPreviewPage(
  { packed, aircraftCount, exportedOn, leftOut, problems }: RegisterReading,
  version: string,
  inUse: RegisterInfo | undefined,
): Page {
  const credit = exportedOn
    ? `Aircraft database by Mictronics (${OPEN_EXPORT_URL}), export of ${exportedOn}. Open Data Commons Attribution License.`
    : '';
  const sample = openRegister(packed, 'loaded').sample(SAMPLE_SIZE);
  return {
    title: 'Preview',
    notice: `Not in use yet. The file holds ${count(aircraftCount)} aircraft.`,
    body: html`${inUse && html`<p>It replaces the whole register of ${describeRegister(inUse)}.</p>`}
      <p>
        Rows left out: ${count(leftOut.noType)} with no type, ${count(leftOut.repeated)} repeated,
        ${count(leftOut.unreadable)} unreadable.
      </p>
      <form method="post" action="/admin/register/apply">
        ${hiddenFields({ version, seen: inUse?.version ?? '' })}
        <label
          >Credit, shown in the app's About
          <input name="credit" value="${credit}" size="60" maxlength="${MAX_CREDIT_LENGTH}"
        /></label>
        <button>Use this register</button>
      </form>
      <h2>A sample</h2>
      ${table(
        ['Registration', 'Type', 'Operator', 'Construction number'],
        sample.map((one) => [
          one.registrationDisplay,
          describeType(one.aircraftTypeCode),
          one.airlineId ?? one.operatorName ?? '',
          one.constructionNumber ?? '',
        ]),
      )}
      ${
        problems.length > 0 &&
        html`<h2>The first unreadable rows</h2>
          ${table(
            ['Line', 'Problem'],
            problems.map(({ line, reason }) => [line, reason]),
          )}`
      }`,
  };
}

export const removeRegisterPage = (inUse: RegisterInfo): Page => ({
  title: 'Remove the register?',
  body: html`<p>It has ${describeRegister(inUse)}. Phones go back to the built-in register.</p>
    <form method="post" action="/admin/register/remove">
      ${hiddenFields({ seen: inUse.version })}
      <button class="danger">Remove the register</button>
      <a href="/admin/register">Keep it</a>
    </form>`,
});
