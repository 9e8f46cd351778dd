import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { callStore } from '../billing/store';

const APPLE = 'https://appleid.apple.com';

interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** The leave that a user gave this app to sign them in, which Apple wants back with the account. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export function appleGrants({ teamId, keyId, privateKey }: AppleKey, baseUrl = APPLE) {
  async function post(path: string, clientId: string, fields: Record<string, string>) {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    return callStore(baseUrl + path, { method: 'POST', body });
  }

  return {
    /** `code` is good once, and for five minutes. */
    async redeem(clientId: string, subject: string, code: string): Promise<AppleGrant> {
      const reply = await post('/auth/token', clientId, { code, grant_type: 'authorization_code' });
      const { refresh_token, id_token } = tokensSchema.parse(reply);
      if (decodeJwt(id_token).sub !== subject) throw new Error("The code is another user's.");
      return { clientId, refreshToken: refresh_token };
    },

    revoke: ({ clientId, refreshToken }: AppleGrant) =>
      post('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' }),
  };
}

export type AppleGrants = ReturnType<typeof appleGrants>;
