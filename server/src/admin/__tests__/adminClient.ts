export const ADMIN_PASSWORD = 'a long admin password';

const unescape = (text: string) =>
  text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

/** Uses the console as its pages do. `text` is a page as it reads, without its markup. */
export function adminClient(url: string, password = ADMIN_PASSWORD) {
  const authorization = `Basic ${btoa(`operator:${password}`)}`;

  async function send(path: string, body?: FormData | URLSearchParams, headers = {}) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization, ...headers },
      body,
    });
    const markup = await response.text();
    const hidden = [...markup.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
    return {
      status: response.status,
      headers: response.headers,
      markup,
      text: unescape(markup.replace(/<style>[^<]*|<[^>]*>/g, ' ')).replace(/\s+/g, ' '),
      hidden: Object.fromEntries(hidden.map(([, name, value]) => [name, unescape(value!)])),
    };
  }

  const post = (path: string, fields: Record<string, string> = {}, headers = {}) =>
    send(path, new URLSearchParams(fields), headers);

  function preview(file: string | Uint8Array, path = '/admin/upload') {
    const form = new FormData();
    form.set('file', new Blob([file]), 'fleets.csv');
    return send(path, form);
  }

  const upload = async (file: string) => post('/admin/upload/apply', (await preview(file)).hidden);

  async function loadRegister(file: string | Uint8Array, credit = '') {
    const { hidden } = await preview(file, '/admin/register');
    return post('/admin/register/apply', { ...hidden, credit });
  }

  return { loadRegister, get: (path: string) => send(path), post, preview, upload };
}
