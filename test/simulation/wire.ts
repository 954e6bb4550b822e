import { AxiosError } from 'axios';
import { createApi } from '@/lib/api';

/** The app's own API client, whose requests go to `carry` in the shape of Fastify's `inject`. */
export const apiOver = (carry, token) =>
  createApi({
    url: '',
    token,
    async adapter(config) {
      const { method, baseURL, url, params = {}, headers, data } = config;
      const reply = await carry({
        method,
        url: baseURL + url,
        query: JSON.parse(JSON.stringify(params)),
        headers: headers.toJSON(),
        payload: data,
      });
      if (!reply) throw new AxiosError('No reply', AxiosError.ERR_NETWORK, config);
      const response = { status: reply.statusCode, data: reply.body, headers: {}, config };
      if (response.status === 200) return response;
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  });

export const isPush = (request) => request.url === '/api/sync/push';
export const itemsIn = (request) => (isPush(request) ? JSON.parse(request.payload).items : []);
