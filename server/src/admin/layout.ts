import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';

const STYLE = html`<style>
  :root {
    color-scheme: dark light;
    --accent: #f59e0b;
    --ground: #0d1527;
    --card: #1a2744;
    --line: #2d3f63;
    --text: #e2e8f0;
    --bad: #f87171;
  }
  @media (prefers-color-scheme: light) {
    :root {
      --accent: #b45309;
      --ground: #f4f4f5;
      --card: #fff;
      --line: #d1d5db;
      --text: #111827;
      --bad: #b91c1c;
    }
  }
  body {
    max-width: 56rem;
    margin: auto;
    padding: 1rem;
    background: var(--ground);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
  }
  a {
    color: var(--accent);
  }
  nav,
  form {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 0.75rem 1rem;
    margin-bottom: 1rem;
  }
  nav a,
  td a {
    display: inline-block;
    padding-block: 0.625rem;
  }
  label {
    display: grid;
    gap: 0.25rem;
    max-width: 100%;
  }
  input,
  select,
  button {
    box-sizing: border-box;
    min-height: 44px;
    max-width: 100%;
    padding: 0.5rem 0.75rem;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  input[type='file'] {
    width: 100%;
  }
  button {
    background: var(--accent);
    color: var(--ground);
    font-weight: 700;
    cursor: pointer;
  }
  button:active {
    opacity: 0.65;
  }
  button.danger {
    background: var(--card);
    color: var(--bad);
  }
  table {
    width: 100%;
    border-collapse: collapse;
    overflow-wrap: anywhere;
  }
  th,
  td {
    height: 2rem;
    padding-right: 0.5rem;
    border-bottom: 1px solid var(--line);
    text-align: left;
  }
  [role='alert'],
  [role='status'] {
    padding: 0.75rem;
    border-left: 4px solid var(--accent);
    background: var(--card);
  }
  [role='alert'] {
    border-color: var(--bad);
  }
</style>`;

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
    <a href="/admin/pro">Grant Pro</a>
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
