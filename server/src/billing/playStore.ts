import { givesPro } from '@spotting/core/wire/billing';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { callStore, unknownPurchase, type Store } from './store';

const GOOGLE = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
};

export interface PlayStoreAccess {
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

/** A cancelled subscription runs to the end of its period. */
const PAID_UP_STATE = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
/** Google's answers for a token that is malformed, unknown, or long expired. */
const NO_SUCH_TOKEN = [400, 404, 410];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const identifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: identifiersSchema,
  /** Names the buyer of a resubscription made in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: identifiersSchema })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().default(new Date(0)),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export function playStore(access: PlayStoreAccess, google = GOOGLE): Store {
  const purchasesUrl = `${google.apiUrl}/applications/${access.packageName}/purchases`;
  let grant = { token: '', renewAt: 0 };

  async function authorization() {
    if (Date.now() >= grant.renewAt) {
      const assertion = await new SignJWT({
        scope: 'https://www.googleapis.com/auth/androidpublisher',
      })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(access.serviceAccountEmail)
        .setAudience(google.tokenUrl)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(access.privateKey);
      const body = new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      });
      const reply = grantSchema.parse(await callStore(google.tokenUrl, { method: 'POST', body }));
      grant = { token: reply.access_token, renewAt: Date.now() + (reply.expires_in - 60) * 1000 };
    }
    return { authorization: `Bearer ${grant.token}` };
  }

  async function acknowledge(productId: string, token: string) {
    await callStore(`${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`, {
      method: 'POST',
      headers: { ...(await authorization()), 'content-type': 'application/json' },
      body: '{}',
    });
  }

  return {
    async identify(token) {
      // It becomes part of a URL's path.
      if (!/^[\w-][\w.-]{0,2000}$/.test(token)) throw unknownPurchase();
      return token;
    },

    async read(token) {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${token}`;
      const reply = await callStore(url, { headers: await authorization() }, NO_SUCH_TOKEN);
      const subscription = subscriptionSchema.optional().parse(reply);
      // A change of plan lists the old and the new.
      const [plan] = (subscription?.lineItems ?? [])
        .filter((item) => givesPro(item.productId))
        .sort((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime());
      if (!subscription || !plan) return undefined;

      const isUnacknowledged =
        subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const buyer =
        subscription.externalAccountIdentifiers ??
        subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      return {
        id: token,
        expiresAt: plan.expiryTime,
        isPaidUp: PAID_UP_STATE.test(subscription.subscriptionState),
        willRenew: plan.autoRenewingPlan?.autoRenewEnabled === true,
        buyerId: buyer?.obfuscatedExternalAccountId,
        replacesId: subscription.linkedPurchaseToken,
        // Google refunds what is not acknowledged within three days.
        acknowledge: isUnacknowledged ? () => acknowledge(plan.productId, token) : undefined,
      };
    },
  };
}
