import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { playStore } from '../playStore';

const PURCHASES = '/applications/org.example.logbook/purchases';
const SERVICE_ACCOUNT = 'billing@example.org';

/** Google's token exchange, and the Play Developer API's calls to read and to acknowledge. */
export async function startPlayStore() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map<string, any>();
  const state = { isDown: false, reads: 0 };
  const api = Fastify().register(formBody);

  api.addHook('onRequest', async ({ url, headers }, reply) => {
    if (state.isDown) return reply.status(503).send('<html>Unavailable</html>');
    if (url !== '/token' && headers.authorization !== 'Bearer granted')
      return reply.status(401).send();
  });
  api.post('/token', async ({ body }: any) => {
    await jwtVerify(body.assertion, publicKey, {
      issuer: SERVICE_ACCOUNT,
      audience: `${url}/token`,
    });
    return { access_token: 'granted', expires_in: 3599 };
  });
  api.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }: any, reply) => {
    state.reads++;
    return subscriptions.get(params.token) ?? reply.status(400).send({ error: { code: 400 } });
  });
  api.post(`${PURCHASES}/subscriptions/:product/tokens/:call`, ({ params }: any, reply) => {
    const [token, verb] = params.call.split(':');
    const subscription = subscriptions.get(token);
    if (verb !== 'acknowledge' || params.product !== subscription.lineItems[0].productId) {
      return reply.status(404).send();
    }
    subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    delete subscription.outOfAppPurchaseContext;
    return reply.status(204).send();
  });
  const url: string = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    close: () => api.close(),
    store: playStore(
      { packageName: 'org.example.logbook', serviceAccountEmail: SERVICE_ACCOUNT, privateKey },
      { tokenUrl: `${url}/token`, apiUrl: url },
    ),
    /** Change the subscription that this returns to change what the store answers. */
    sell(accountId: string, expiryTime: string, fields = {}) {
      const token = `play.${randomUUID()}`;
      const subscription = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
        lineItems: [
          {
            productId: 'pro',
            expiryTime,
            offerDetails: { basePlanId: 'yearly' },
            autoRenewingPlan: { autoRenewEnabled: true },
          },
        ],
        ...fields,
      };
      subscriptions.set(token, subscription);
      return { token, subscription };
    },
  };
}
