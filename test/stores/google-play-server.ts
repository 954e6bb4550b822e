import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';
import { jwtVerify } from 'jose';

type Fields = Record<string, unknown>;
type Endpoint = 'token' | 'purchase' | 'consume' | 'voided';
type Answer = (reply: FastifyReply) => unknown;
type Product = { Params: { productId: string; token: string } };
type Voided = { Querystring: { startTime: string; token?: string } };

const CLIENT_EMAIL = 'purchases@kreslo.test';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const HOUR_SECONDS = 3600;
const HISTORY_MS = 30 * 86_400_000;
const PAGE_SIZE = 2;

const sendError = (reply: FastifyReply, code: number, reason: string) =>
  reply
    .code(code)
    .send({ error: { code, message: reason, errors: [{ domain: 'global', reason }] } });

const isValidAssertion = (assertion: string, key: KeyObject, audience: string) =>
  jwtVerify(assertion, key, {
    algorithms: ['RS256'],
    issuer: CLIENT_EMAIL,
    audience,
    maxTokenAge: HOUR_SECONDS,
  }).then(
    ({ payload: { scope, exp, iat } }) =>
      scope === SCOPE && Number(exp) - Number(iat) <= HOUR_SECONDS,
    () => false,
  );

/** Google's token service and the purchases part of its publisher API, on a loopback port. */
export async function startGooglePlayServer({ packageName = 'test.kreslo' } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const expiryByBearer = new Map<string | undefined, number>();
  const purchases = new Map<string, { productId: string; resource: Fields }>();
  const voided: { purchaseToken: string; voidedTimeMillis: string }[] = [];
  const nextAnswers = new Map<Endpoint, Answer>();
  const calls: Endpoint[] = [];
  const base = '/androidpublisher/v3/applications/:packageName/purchases';
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 8192 } });
  await app.register(formbody);

  app.addHook('onRequest', (request, reply, next) => {
    const { endpoint } = request.routeOptions.config as { endpoint?: Endpoint };
    if (!endpoint) return next();
    calls.push(endpoint);
    const answer = nextAnswers.get(endpoint);
    nextAnswers.delete(endpoint);
    if (answer) return void answer(reply);
    if (endpoint === 'token') return next();
    const expiry = expiryByBearer.get(request.headers.authorization) ?? 0;
    if (expiry <= Date.now()) return void sendError(reply, 401, 'authError');
    if ((request.params as Fields).packageName === packageName) return next();
    sendError(reply, 404, 'applicationNotFound');
  });
  const named = (endpoint: Endpoint) => ({ config: { endpoint } });

  app.post<{ Body: Fields }>('/token', named('token'), async ({ body }, reply) => {
    const isValid =
      body.grant_type === GRANT_TYPE &&
      (await isValidAssertion(String(body.assertion), publicKey, `${app.listeningOrigin}/token`));
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
    const accessToken = randomUUID();
    expiryByBearer.set(`Bearer ${accessToken}`, Date.now() + HOUR_SECONDS * 1000);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: HOUR_SECONDS };
  });

  function withPurchase(
    { productId, token }: Product['Params'],
    reply: FastifyReply,
    answer: (resource: Fields) => unknown,
  ) {
    const purchase = purchases.get(token);
    if (!purchase) return sendError(reply, 404, 'purchaseTokenNotFound');
    if (purchase.productId === productId) return answer(purchase.resource);
    return sendError(reply, 400, 'purchaseTokenDoesNotMatchProductId');
  }

  const productPath = `${base}/products/:productId/tokens/:token`;
  app.get<Product>(productPath, named('purchase'), async ({ params }, reply) =>
    withPurchase(params, reply, (resource) => resource),
  );

  app.post<Product>(productPath, named('consume'), async ({ params, url }, reply) => {
    if (!url.endsWith(':consume')) return sendError(reply, 404, 'notFound');
    const token = params.token.replace(/:consume$/, '');
    return withPurchase({ ...params, token }, reply, (resource) => {
      if (resource.purchaseState !== 0) return sendError(reply, 400, 'invalid');
      Object.assign(resource, { consumptionState: 1, acknowledgementState: 1 });
      return reply.code(204).send();
    });
  });

  app.get<Voided>(`${base}/voidedpurchases`, named('voided'), async ({ query }, reply) => {
    const since = Number(query.startTime);
    if (!Number.isInteger(since) || since < Date.now() - HISTORY_MS) {
      return sendError(reply, 400, 'invalid');
    }
    const matches = voided.filter(({ voidedTimeMillis }) => Number(voidedTimeMillis) >= since);
    const end = Number(query.token ?? 0) + PAGE_SIZE;
    return {
      ...(matches.length > 0 && { voidedPurchases: matches.slice(end - PAGE_SIZE, end) }),
      ...(end < matches.length && { tokenPagination: { nextPageToken: String(end) } }),
    };
  });

  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };

  function update(token: string, fields: Fields) {
    const purchase = purchases.get(token);
    if (!purchase) throw new Error('No purchase has this token');
    Object.assign(purchase.resource, fields);
  }

  return {
    /** What `createGooglePlay` needs to talk to this server. */
    options: { packageName, serviceAccount, tokenUrl: `${apiUrl}/token`, apiUrl },
    calls,
    update,
    /** Returns the purchase token, which is the receipt. */
    buy(productId: string, fields: Fields = {}, token = `test.${randomUUID()}`) {
      const resource = {
        kind: 'androidpublisher#productPurchase',
        purchaseTimeMillis: String(Date.now()),
        purchaseState: 0,
        consumptionState: 0,
        acknowledgementState: 0,
        ...fields,
      };
      purchases.set(token, { productId, resource });
      return token;
    },
    refund(token: string, atMs = Date.now()) {
      update(token, { purchaseState: 1 });
      voided.push({ purchaseToken: token, voidedTimeMillis: String(atMs) });
    },
    isConsumed: (token: string) => purchases.get(token)?.resource.consumptionState === 1,
    /** An answer that sends nothing leaves the request hanging. */
    answerNext: (endpoint: Endpoint, answer: Answer) => void nextAnswers.set(endpoint, answer),
    failNext(endpoint: Endpoint, status = 503, reason = 'backendError') {
      nextAnswers.set(endpoint, (reply) => sendError(reply, status, reason));
    },
    close: () => app.close(),
  };
}
