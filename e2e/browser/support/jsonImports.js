// Bundlers and tsx import JSON as it is written. Node, which loads Playwright's tests, wants a type.
export const load = (url, context, next) =>
  next(url, url.endsWith('.json') ? { ...context, importAttributes: { type: 'json' } } : context);
