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

type Link = [path: string, label: string];

/** The current section is the last whose path starts the address. */
function nav(links: Link[], url: string): Html {
  const current = links.findLast(([path]) => url.startsWith(path))?.[0];
  return html`<nav>
    ${links.map(([path, label]) => html`<a href="${path}" aria-current="${String(path === current)}">${label}</a>`)}
  </nav>`;
}

const pageSender =
  (site: string, links: Link[] = []) =>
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
          ${links.length > 0 && nav(links, reply.request.url)}
          <main>
            <h1>${title}</h1>
            ${problem && html`<p role="alert">${problem}</p>`}
            ${notice && html`<p role="status">${notice}</p>`} ${body}
          </main>
        </body>
      </html>`;
    return reply.status(status).type('text/html; charset=utf-8').send(page.markup);
  };

export const sendPage = pageSender("Operator's console", [
  ['/admin', 'Fleets'],
  ['/admin/upload', 'Upload a CSV'],
  ['/admin/register', 'Register'],
  ['/admin/disagreements', 'Disagreements'],
  ['/admin/pro', 'Grant Pro'],
  ['/admin/reports', 'Reports'],
]);

export const sendPublicPage = pageSender('Aircraft Spotting Logbook');

type Cell = Html | string | number;

const tableRow = (cells: Cell[]) =>
  html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

export const table = (headings: string[], rows: Cell[][]): Html =>
  html`<div class="table" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(tableRow)}
      </tbody>
    </table>
  </div>`;

/** A table under a heading, or nothing when it has no rows. */
export const section = (title: string, headings: string[], rows: Cell[][]): Html | false =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    ${table(headings, rows)}`;

export const hiddenFields = (fields: Record<string, string>): Html[] =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
