import { randomUUID } from 'node:crypto';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise a Buffer. */
  body: any;
}

/** Calls the API over HTTP. A FormData body is sent as multipart, and any other as JSON. */
export function clientFor(url: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body: unknown = {}) => send('POST', path, body),
    put: (path: string, body: unknown) => send('PUT', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

function bodyOf({ status, body }: Reply) {
  if (status !== 200) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signed-out calls, and ways to get a signed-in user who has the same calls. */
export function apiAt(url: () => string) {
  const signedOut = clientFor(url);

  async function signUp(details: { email?: string; displayName?: string } = {}) {
    const name = `spotter-${randomUUID().slice(0, 8)}`;
    const form = {
      email: `${name}@example.com`,
      password: 'over the fence',
      displayName: name,
      ...details,
    };
    const { token, user } = bodyOf(await signedOut.post('/auth/signup', form));
    return { ...form, id: user.id as string, token: token as string, ...clientFor(url, token) };
  }

  /** Pro lasts 30 days. */
  async function signUpPro(details?: Parameters<typeof signUp>[0]) {
    const user = await signUp(details);
    bodyOf(await user.post('/billing/entitlement', { store: 'local', productId: 'pro_monthly' }));
    return user;
  }

  return { ...signedOut, signUp, signUpPro, withToken: (token: string) => clientFor(url, token) };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof apiAt>['signUp']>>;
