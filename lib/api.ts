import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import type {
  codeRequest,
  confirmationRequest,
  Device,
  StaffVisit,
  User,
  VerifyReply,
  verifyRequest,
} from '@/domain/api/account';
import { ApiError, errorReply, type ApiErrorCode } from '@/domain/api/errors';
import type { About, AnalysisReply, AnalysisRequest, Receipt } from '@/domain/api/services';
import {
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  type DemoReply,
  type JournalReply,
  type OfferRequest,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@/domain/api/sync';
import type { Language } from '@/domain/records';
import { MINUTE } from '@/domain/time/days';
import type { Audio } from './services';

/** No answer came from our server: no network, a timeout, or something in between that failed. */
export class Unreachable extends Error {}

/** What a proxy's own reply means. */
const bareStatuses: Record<number, ApiErrorCode> = {
  413: 'too_large',
  429: 'rate_limited',
  500: 'internal',
};

function failureOf(error: unknown) {
  if (!isAxiosError(error)) return error;
  const { data, status = 0, headers } = error.response ?? {};
  const isBinaryJson =
    error.config?.responseType === 'arraybuffer' &&
    String(headers?.['content-type']).includes('json');
  const reply = errorReply.safeParse(
    isBinaryJson ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  const code = reply.data?.error ?? bareStatuses[status];
  return code && code !== 'unavailable' ? new ApiError(code) : new Unreachable();
}

export const isApiError = (error: unknown, ...codes: ApiErrorCode[]) =>
  error instanceof ApiError && codes.includes(error.code);

/** A code that was sent a moment ago is as good as a new one. */
export const unlessJustSent = (error: unknown) =>
  isApiError(error, 'resend_too_soon') || Promise.reject(error);

type Connection = Pick<AxiosRequestConfig, 'adapter' | 'signal'> & { url: string; token?: string };

export type Api = ReturnType<typeof createApi>;

export function createApi({ url, token, ...transport }: Connection) {
  const http = axios.create({
    ...transport,
    baseURL: `${url}/api`,
    timeout: 30_000,
    headers: {
      [PROTOCOL_HEADER]: PROTOCOL_VERSION,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });

  async function call<Reply>(request: AxiosRequestConfig) {
    const { data } = await http
      .request<Reply>(request)
      .catch((error: unknown) => Promise.reject(failureOf(error)));
    // A Wi-Fi sign-in page answers any address with its own HTML.
    if (typeof data !== 'object') throw new Unreachable();
    return data;
  }
  const get = <Reply>(path: string, options?: AxiosRequestConfig) =>
    call<Reply>({ url: path, ...options });
  const post = <Reply = object>(path: string, data: object, options?: AxiosRequestConfig) =>
    call<Reply>({ url: path, method: 'POST', data, ...options });
  const postBytes = <Reply>(
    path: string,
    bytes: Uint8Array,
    type: string,
    options: AxiosRequestConfig,
  ) =>
    // axios sends the whole buffer behind a view, so the view is copied to one of its own size.
    post<Reply>(path, new Uint8Array(bytes).buffer, {
      headers: { 'Content-Type': type },
      timeout: 10 * MINUTE,
      ...options,
    });
  const slow = { timeout: 3 * MINUTE };

  return {
    about: () => get<About>('/about'),
    demo: (params: { language: Language; timeZone: string }) => get<DemoReply>('/demo', { params }),
    requestCode: (body: z.input<typeof codeRequest>) => post('/auth/code', body),
    verify: (body: z.input<typeof verifyRequest>) => post<VerifyReply>('/auth/verify', body),
    signOut: () => post('/auth/sign-out', {}),

    pull: (params: PullQuery, signal?: AbortSignal) =>
      get<PullReply>('/sync', {
        params,
        ...(signal && { signal }),
        timeout: params.wait ? MINUTE : slow.timeout,
      }),
    pullJournal: (upTo: number) =>
      get<JournalReply>('/sync/journal', { params: { upTo }, ...slow }),
    push: (body: PushRequest) => post<PushReply>('/sync/push', body, { timeout: MINUTE }),
    offer: (body: OfferRequest) => post('/sync/offer', body, slow),

    upload: (id: string, bytes: Uint8Array, onProgress: (share: number) => void) =>
      postBytes('/attachments', bytes, 'application/octet-stream', {
        params: { id },
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    download: async (id: string) =>
      new Uint8Array(
        await get<ArrayBuffer>(`${token ? '' : '/demo'}/attachments/${id}`, {
          responseType: 'arraybuffer',
          timeout: 10 * MINUTE,
        }),
      ),
    transcribe: ({ bytes, mimeType, language }: Audio) =>
      postBytes<{ text: string }>('/speech', bytes, mimeType, { params: { language } }),
    analyse: (body: AnalysisRequest) => post<AnalysisReply>('/analysis', body, slow),
    redeem: (receipt: Receipt) => post<{ user: User }>('/purchases', receipt),

    devices: () => get<{ devices: Device[] }>('/account/devices'),
    signOutDevice: (id: string, lost: boolean) => post(`/account/devices/${id}/sign-out`, { lost }),
    staffLog: () => get<{ visits: StaffVisit[] }>('/account/staff-log'),
    requestConfirmation: (body: z.input<typeof confirmationRequest>) => post('/account/code', body),
    confirmExport: (code: string) => post('/account/export', { code }),
    deleteAccount: (code: string) => post('/account/delete', { code }, slow),
  };
}
