import Fastify from 'fastify';
import { CompactSign, jwtVerify } from 'jose';
import jsrsasign from 'jsrsasign';
import { createHash, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { appStore } from '../appStore';

const BUNDLE_ID = 'org.example.logbook';
const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

function certify(name: string, issuer?: { name: string; key: KeyObject }, ext: object[] = []) {
  const { publicKey, privateKey: key } = newKeys();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    sigalg: 'SHA256withECDSA',
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    cakey: (issuer?.key ?? key).export({ type: 'pkcs8', format: 'pem' }),
    ext,
  });
  return { name, key, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** A root, an intermediate and a leaf, with the extensions that mark Apple's. */
export function certificateChain() {
  const authority = { extname: 'basicConstraints', cA: true };
  const marker = (oid: string) => ({ extname: `1.2.840.113635.100.6.${oid}`, extn: '0500' });
  const root = certify('Root', undefined, [authority]);
  const intermediate = certify('Intermediate', root, [authority, marker('2.1')]);
  const leaf = certify('Leaf', intermediate, [marker('11.1')]);
  return {
    root: root.der,
    sign(payload: object, claimedRoot = root.der) {
      const x5c = [leaf.der, intermediate.der, claimedRoot].map((der) => der.toString('base64'));
      const common = { bundleId: BUNDLE_ID, environment: 'Sandbox', signedDate: Date.now() };
      return new CompactSign(Buffer.from(JSON.stringify({ ...common, ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.key);
    },
  };
}

interface Subscription {
  status: number;
  transaction: Record<string, unknown>;
  renewal?: object;
}

/** The App Store Server API's subscription status call, as Apple's library types describe it. */
export async function startAppStore() {
  const chain = certificateChain();
  const { publicKey, privateKey } = newKeys();
  const subscriptions = new Map<string, Subscription>();

  const api = Fastify().get('/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
    const { environment, id } = request.params as Record<string, string>;
    const { payload } = await jwtVerify(request.headers.authorization!.slice(7), publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
    });
    const found = payload.bid === BUNDLE_ID && subscriptions.get(id);
    if (!found || found.transaction.environment !== environment) {
      return reply.status(404).send({ errorCode: 4040010 });
    }
    const latest = {
      originalTransactionId: id,
      status: found.status,
      signedTransactionInfo: await chain.sign(found.transaction),
      signedRenewalInfo: await chain.sign({ environment, autoRenewStatus: 1, ...found.renewal }),
    };
    return { data: [{ lastTransactions: [latest] }] };
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    chain,
    close: () => api.close(),
    store: appStore(
      { bundleId: BUNDLE_ID, appAppleId: 1, issuerId: 'issuer', keyId: 'key', privateKey },
      {
        rootFingerprint: createHash('sha256').update(chain.root).digest('hex'),
        Production: `${url}/Production`,
        Sandbox: `${url}/Sandbox`,
      },
    ),
    /** Change the subscription that this returns to change what the store answers. */
    sell(fields: object): Subscription {
      const originalTransactionId = String(1000 + subscriptions.size);
      const transaction = {
        originalTransactionId,
        environment: 'Sandbox',
        productId: 'pro_monthly',
        type: 'Auto-Renewable Subscription',
        ...fields,
      };
      const subscription = { status: 1, transaction };
      subscriptions.set(originalTransactionId, subscription);
      return subscription;
    },
  };
}
