import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  Type,
} from '@apple/app-store-server-library';
import { givesPro } from '@spotting/core/wire/billing';
import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import { createHash, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { callStore, unknownPurchase, type Store } from './store';

/** The only two whose data Apple signs: the verifier skips its checks for any other. */
const environmentSchema = z.enum([Environment.PRODUCTION, Environment.SANDBOX]);
type SignedEnvironment = z.infer<typeof environmentSchema>;

const APPLE = {
  /** The SHA-256 of Apple Root CA - G3. */
  rootFingerprint: '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  // App Review buys here, with the release build.
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreAccess {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

export function appStore(access: AppStoreAccess, apple = APPLE): Store {
  /** Signed data brings its own root certificate, which counts only if it is the pinned one. */
  function verifierFor(jws: string, environment: SignedEnvironment) {
    const root = Buffer.from(decodeProtectedHeader(jws).x5c?.[2] ?? '', 'base64');
    const isPinned = createHash('sha256').update(root).digest('hex') === apple.rootFingerprint;
    const roots = isPinned ? [root] : [];
    return new SignedDataVerifier(roots, false, environment, access.bundleId, access.appAppleId);
  }

  const verifyTransaction = (jws: string, environment: SignedEnvironment) =>
    verifierFor(jws, environment).verifyAndDecodeTransaction(jws);

  async function fetchSubscription(environment: SignedEnvironment, originalId: string) {
    const bearer = await new SignJWT({ bid: access.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: access.keyId, typ: 'JWT' })
      .setIssuer(access.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(access.privateKey);
    const url = `${apple[environment]}/inApps/v1/subscriptions/${originalId}`;
    const reply = await callStore(url, { headers: { authorization: `Bearer ${bearer}` } }, [404]);
    return statusesSchema
      .optional()
      .parse(reply)
      ?.data.flatMap((group) => group.lastTransactions)
      .find((subscription) => subscription.originalTransactionId === originalId);
  }

  return {
    async identify(jws) {
      try {
        const environment = environmentSchema.parse(decodeJwt(jws).environment);
        const { originalTransactionId } = await verifyTransaction(jws, environment);
        return `${environment}/${originalTransactionId}`;
      } catch {
        throw unknownPurchase();
      }
    },

    // A phone's transaction is a snapshot, which would not show a later renewal or refund.
    async read(id) {
      const [environment, originalId] = id.split('/') as [SignedEnvironment, string];
      const subscription = await fetchSubscription(environment, originalId);
      if (!subscription) return undefined;

      const { status, signedTransactionInfo, signedRenewalInfo } = subscription;
      const latest = await verifyTransaction(signedTransactionInfo, environment);
      if (latest.type !== Type.AUTO_RENEWABLE_SUBSCRIPTION || !givesPro(latest.productId)) {
        return undefined;
      }
      const verifier = verifierFor(signedRenewalInfo, environment);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
      const isInGrace = status === Status.BILLING_GRACE_PERIOD;
      const end = isInGrace
        ? renewal.gracePeriodExpiresDate
        : (latest.revocationDate ?? latest.expiresDate);
      return {
        id,
        expiresAt: new Date(end ?? 0),
        isPaidUp: status === Status.ACTIVE || isInGrace,
        willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
        buyerId: latest.appAccountToken,
      };
    },
  };
}
