import { sql } from 'kysely';
import {
  confirmation,
  confirmationRequest,
  deviceSignOutRequest,
  devicesReply,
  staffLogReply,
} from '@/domain/api/account';
import { ApiError } from '@/domain/api/errors';
import type { Context } from '../context';
import { deleteAccount, wipeTokens } from '../erasure/erase';
import { recordErasure } from '../erasure/erasure-list';
import { byId, done, type Api } from '../http/api';
import { visitsTo } from '../staff/log';
import { announce } from '../sync/wakeups';
import { redeemCode, sendCode } from './codes';
import { hasLapsed } from './sessions';

export function accountRoutes(api: Api, context: Context) {
  const { db, mediaDir } = context;

  api.get(
    '/account/devices',
    { schema: { summary: 'List the devices', response: { 200: devicesReply } } },
    async ({ session }) => {
      const devices = await db
        .selectFrom('devices')
        .select(['id', 'platform', 'state', 'signedInAt', 'lastSeenAt'])
        .where('accountId', '=', session.account.id)
        .orderBy('lastSeenAt', 'desc')
        .execute();
      return {
        devices: devices.map((device) => ({
          ...device,
          state:
            device.state === 'active' && hasLapsed(device, context.now())
              ? 'signed_out'
              : device.state,
          current: device.id === session.deviceId,
        })),
      };
    },
  );

  api.post(
    '/account/devices/:id/sign-out',
    {
      schema: {
        summary: 'Sign a device out; a lost one also erases itself',
        params: byId,
        body: deviceSignOutRequest,
        response: { 200: done },
      },
    },
    async ({ session: { account }, params, body }) => {
      await db.transaction().execute(async (transaction) => {
        const device = await transaction
          .updateTable('devices')
          .set({ state: sql`case state when 'lost' then state else 'signed_out' end` })
          .where('accountId', '=', account.id)
          .where('id', '=', params.id)
          .returning('tokenDigest')
          .executeTakeFirst();
        if (!device) throw new ApiError('not_found');
        if (body.lost) {
          await recordErasure(mediaDir, { what: 'device', tokenDigests: [device.tokenDigest] });
          await wipeTokens(transaction, [device.tokenDigest]);
        }
        await announce(transaction, account.id);
      });
      return {};
    },
  );

  api.get(
    '/account/staff-log',
    { schema: { summary: 'What staff did with this account', response: { 200: staffLogReply } } },
    async ({ session }) => ({
      visits: await visitsTo(db, session.account.id),
    }),
  );

  api.post(
    '/account/code',
    {
      schema: {
        summary: 'E-mail a code that confirms an export or a deletion',
        body: confirmationRequest,
        response: { 200: done },
      },
    },
    async ({ session, body }) => {
      await sendCode(context, body.act, session.account.email, body.language);
      return {};
    },
  );

  api.post(
    '/account/export',
    {
      schema: {
        summary: 'Confirm an export, which the device then writes',
        body: confirmation,
        response: { 200: done },
      },
    },
    async ({ session, body }) => {
      await redeemCode(context, 'export', session.account.email, body.code);
      return {};
    },
  );

  api.post(
    '/account/delete',
    {
      schema: {
        summary: 'Delete the account; its devices erase themselves',
        body: confirmation,
        response: { 200: done },
      },
    },
    async ({ session: { account }, body }) => {
      await redeemCode(context, 'delete_account', account.email, body.code);
      const devices = await db
        .selectFrom('devices')
        .select('tokenDigest')
        .where('accountId', '=', account.id)
        .execute();
      const erasure = {
        accountId: account.id,
        tokenDigests: devices.map((device) => device.tokenDigest),
      };
      await recordErasure(mediaDir, { what: 'account', ...erasure });
      await deleteAccount(context, erasure);
      return {};
    },
  );
}
