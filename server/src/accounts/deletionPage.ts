import formBody from '@fastify/formbody';
import { emailSignInSchema, socialSignInSchema } from '@spotting/core/wire/accounts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { html } from '../admin/html';
import { hiddenFields, sendPublicPage } from '../admin/layout';
import { asHttpError } from '../http/errorHandler';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { deleteAccount, deletionChoicesSchema } from './deleteAccount';
import { signInWithPassword } from './passwords';
import { authenticate, openSession } from './sessions';
import { SIGN_IN_CONFIG } from './signInRoutes';
import { findSocialAccount, verifyIdToken } from './socialSignIn';
import type { Account } from './tables';

const PATH = '/delete-account';
const title = 'Delete your account';

const WHAT_GOES = html`<p>
    This erases your Aircraft Spotting Logbook account from the server at once and for good, with
    its backed-up entries and photos, ratings and badges. Spotting locations that you added stay,
    without your name, unless you withdraw them. Each of your phones then offers to keep what it
    holds.
  </p>
  <p>It does not cancel a subscription: do that in the store where you bought it.</p>`;

/** Google posts the ID token back to this server, so the page needs no script. */
function googleLink({ protocol, host }: FastifyRequest, webClientId: string) {
  const query = new URLSearchParams({
    client_id: webClientId,
    redirect_uri: `${protocol}://${host}${PATH}/google`,
    response_type: 'id_token',
    response_mode: 'form_post',
    scope: 'openid',
    prompt: 'select_account',
    nonce: randomUUID(),
  });
  const address = `https://accounts.google.com/o/oauth2/v2/auth?${query}`;
  return html`<p><a href="${address}">Continue with Google</a></p>`;
}

/** Google Play asks for a way to delete an account without the app. */
export const deletionPage: Routes = async (app, context) => {
  const options = <Body>(body: Body) => ({ config: SIGN_IN_CONFIG, schema: { hide: true, body } });
  const [googleClientId] = context.identityProviders.google?.clientIds ?? [];

  const signInForm = (request: FastifyRequest) =>
    html`${WHAT_GOES}
      <form method="post" action="${PATH}">
        <label>E-mail <input type="email" name="email" autocomplete="email" required /></label>
        <label
          >Password <input type="password" name="password" autocomplete="current-password" required
        /></label>
        <button>Continue</button>
      </form>
      ${googleClientId && googleLink(request, googleClientId)}
      <p>If you sign in with Apple, delete your account in the app, under Profile.</p>`;

  async function askToConfirm(reply: FastifyReply, account: Account) {
    const { token } = await openSession(context, account);
    const body = html`${WHAT_GOES}
      <form method="post" action="${PATH}/confirm">
        ${hiddenFields({ token })}
        <label
          >Spotting locations that you added
          <select name="withdrawLocations">
            <option value="false">Leave them for others</option>
            <option value="true">Withdraw them</option>
          </select></label
        >
        <button>Delete ${account.displayName} for good</button>
      </form>`;
    return sendPublicPage(reply.header('cache-control', 'no-store'), { title, body });
  }

  await app.register(formBody);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, message } = asHttpError(error);
    if (statusCode >= 500) request.log.error(error);
    return sendPublicPage(
      reply,
      { title, problem: message, body: signInForm(request) },
      statusCode,
    );
  });

  app.get(PATH, { config: SIGN_IN_CONFIG, schema: { hide: true } }, (request, reply) =>
    sendPublicPage(reply, { title, body: signInForm(request) }),
  );

  app.post(PATH, options(emailSignInSchema.omit({ method: true })), async ({ body }, reply) =>
    askToConfirm(reply, await signInWithPassword(context, body.email, body.password)),
  );

  const googleAnswer = z.object({ id_token: socialSignInSchema.shape.idToken });
  app.post(`${PATH}/google`, options(googleAnswer), async ({ body }, reply) => {
    const { sub } = await verifyIdToken(context, { method: 'google', idToken: body.id_token });
    const account = await findSocialAccount(context, 'google', sub);
    if (!account) throw notFound('That Google account has no logbook here.');
    return askToConfirm(reply, account);
  });

  const confirmation = deletionChoicesSchema.extend({ token: z.string() });
  app.post(`${PATH}/confirm`, options(confirmation), async ({ body }, reply) => {
    await deleteAccount(context, (await authenticate(context, body.token)).account, body);
    return sendPublicPage(reply, { title, notice: 'Your account has been deleted.', body: html`` });
  });
};
