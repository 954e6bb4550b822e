import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { readReply, requestGoogle } from './google-request';

export type ServiceAccount = { client_email: string; private_key: string };

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEW_EARLY_MS = 60_000;

const grantSchema = z.object({ access_token: z.string().min(1), expires_in: z.number() });

function readPrivateKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    throw new Error("The Google service account's private_key is not a PEM private key");
  }
}

export function createAccessToken(serviceAccount: ServiceAccount, tokenUrl: string) {
  const privateKey = readPrivateKey(serviceAccount.private_key);
  let cached: { value: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renew() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const reply = await requestGoogle(tokenUrl, { method: 'POST', body });
    const grant = readReply(reply, grantSchema, "Google's token service");
    const renewAt = Date.now() + grant.expires_in * 1000 - RENEW_EARLY_MS;
    cached = { value: grant.access_token, renewAt };
    return cached.value;
  }

  return {
    async get(): Promise<string> {
      if (cached && Date.now() < cached.renewAt) return cached.value;
      renewal ??= renew().finally(() => {
        renewal = undefined;
      });
      return renewal;
    },
    forget(): void {
      cached = undefined;
    },
  };
}
