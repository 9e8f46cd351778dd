import type { Page } from '@playwright/test';

/** Everything that the app keeps: its values by key, and its photos in base64 by file name. */
export interface PhoneStore {
  values: Record<string, string>;
  photos: Record<string, string>;
}

/** Adds `items` to an IndexedDB store, and returns all that it then holds. Runs in the page. */
async function exchange([database, name, items]: [string, string, Record<string, string>]) {
  const settled = (request: IDBRequest) =>
    new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const opening = indexedDB.open(database);
  opening.onupgradeneeded = () => opening.result.createObjectStore(name);
  const store = (await settled(opening)).transaction(name, 'readwrite').objectStore(name);

  for (const [key, text] of Object.entries(items)) {
    const bytes = name === 'files' && Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0));
    store.put(bytes ? new Blob([bytes], { type: 'image/jpeg' }) : text, key);
  }
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
  const held: Record<string, string> = {};
  for (const [index, value] of values.entries()) {
    const bytes = value instanceof Blob && new Uint8Array(await value.arrayBuffer());
    held[keys[index]] = bytes ? btoa(String.fromCharCode(...bytes)) : value;
  }
  return held;
}

/** What the browser holds, after adding `added` to it. */
export async function browserStore(page: Page, added?: PhoneStore): Promise<PhoneStore> {
  return {
    values: await page.evaluate(exchange, ['spotting-logbook', 'values', added?.values ?? {}]),
    photos: await page.evaluate(exchange, [
      'spotting-logbook-photos',
      'files',
      added?.photos ?? {},
    ]),
  };
}
