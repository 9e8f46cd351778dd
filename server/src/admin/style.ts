import { html } from './html';

export const STYLE = html`<style>
  :root {
    color-scheme: dark light;
    --accent: #f59e0b;
    --ground: #0d1527;
    --card: #1a2744;
    --line: #2d3f63;
    --edge: #2d3f63;
    --text: #e2e8f0;
    --bad: #f87171;
  }
  @media (prefers-color-scheme: light) {
    :root {
      --accent: #b45309;
      --ground: #f4f4f5;
      --card: #fff;
      --line: #d1d5db;
      --edge: #838b99;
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
  h1 {
    font-size: 1.5rem;
    line-height: 1.25;
  }
  h2 {
    margin-top: 2rem;
    font-size: 1.125rem;
  }
  h3 {
    margin-bottom: -0.75rem;
    font-size: 1rem;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    border-bottom: 1px solid var(--line);
  }
  nav a {
    padding: 0.625rem;
    border-radius: 10px 10px 0 0;
    color: inherit;
    font-size: 0.9375rem;
    font-weight: 600;
    text-decoration: none;
  }
  nav a:hover,
  nav a[aria-current='true'] {
    background: var(--card);
    box-shadow: inset 0 -2px var(--accent);
  }
  form {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 0.75rem 1rem;
    margin-bottom: 1rem;
  }
  td a {
    display: inline-block;
    padding-block: 0.625rem;
  }
  td button {
    white-space: nowrap;
  }
  td form {
    margin-block: 0.25rem;
  }
  form a {
    padding-block: 0.625rem;
  }
  label {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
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
    border: 1px solid var(--edge);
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
  button.quiet,
  td button {
    background: var(--card);
    color: inherit;
  }
  button.danger {
    background: var(--card);
    color: var(--bad);
  }
  .table {
    overflow-x: auto;
  }
  table {
    width: 100%;
    border-collapse: collapse;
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
