import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';
import { STYLE } from './style';

export interface Page {
  title: string;
  body: Html;
  /** Shown first, and makes the reply a 400. */
  problem?: string;
  /** What was just done. */
  notice?: string;
}

const pageSender =
  (site: string, nav?: Html) =>
  (reply: FastifyReply, { title, body, problem, notice }: Page, status = problem ? 400 : 200) => {
    const page = html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · ${site}</title>
          ${STYLE}
        </head>
        <body>
          ${nav}
          <main>
            <h1>${title}</h1>
            ${problem && html`<p role="alert">${problem}</p>`}
            ${notice && html`<p role="status">${notice}</p>`} ${body}
          </main>
        </body>
      </html>`;
    return reply.status(status).type('text/html; charset=utf-8').send(page.markup);
  };

export const sendPage = pageSender(
  "Operator's console",
  html`<nav>
    <a href="/admin">Fleets</a>
    <a href="/admin/upload">Upload a CSV</a>
    <a href="/admin/register">Register</a>
    <a href="/admin/disagreements">Disagreements</a>
    <a href="/admin/pro">Grant Pro</a>
    <a href="/admin/reports">Reports</a>
  </nav>`,
);

export const sendPublicPage = pageSender('Aircraft Spotting Logbook');

type Cell = Html | string | number;

const tableRow = (cells: Cell[]) =>
  html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

export const table = (headings: string[], rows: Cell[][]): Html =>
  html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(tableRow)}
    </tbody>
  </table>`;

/** A table under a heading, or nothing when it has no rows. */
export const section = (title: string, headings: string[], rows: Cell[][]): Html | false =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    ${table(headings, rows)}`;

export const hiddenFields = (fields: Record<string, string>): Html[] =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
