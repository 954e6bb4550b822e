import { ok } from 'node:assert';
import { byId } from '@/domain/collections';
import { diceFor } from './dice';
import { afterCommit, afterDeviceStep, check } from './invariants';
import { Network } from './network';
import { replayed } from './rows';
import { withoutSafeguard } from './safeguards';
import { createServer } from './server';
import { isPush, itemsIn } from './wire';
import { Words } from './words';

/** The server, the devices and the network of one run, and a record of what happened among them. */
export class World {
  network = new Network();
  words = new Words();
  accounts = [];
  phones = [];
  backups = [];
  restores = 0;
  /** Every item that was queued, by id, in the order in which they were made. */
  items = new Map();
  /** The editors and devices that wrote or deleted each entry. */
  writers = new Map();
  log = [];
  tally = {};

  constructor(seed, without) {
    this.dice = diceFor(seed);
    this.tampering = withoutSafeguard[without] ?? {};
    this.server = createServer({ pageRows: this.dice.pick([3, 12, 500, 500]), ...this.tampering });
  }

  get now() {
    return this.server.clock.now;
  }

  note(event, ...details) {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
    this.log.push([event, ...details].join(' '));
  }

  practiceOf(account) {
    return this.server.storage.practiceOf(account.id);
  }

  async openAccount(name) {
    const account = {
      ...(await this.server.openAccount(this.dice.id(), name)),
      name,
      /** The server's rows after each commit, by revision. */
      history: new Map([[0, new Map()]]),
      /** The items whose effects the server has, in order of arrival. */
      applied: [],
    };
    this.accounts.push(account);
    this.remember(account);
    return account;
  }

  remember(account) {
    const practice = this.practiceOf(account);
    account.rows = new Map(practice.rows);
    account.history.set(practice.account.revision, account.rows);
    account.applied = practice.receipts.flatMap(({ itemId }) => this.items.get(itemId) ?? []);
  }

  /** Hands a request to the server, and checks whatever it commits. */
  async deliver({ sender, request }) {
    const arriving = this.#tampered(request, sender);
    const reply = await this.server.handle(arriving);
    const { url, query } = request;
    const outcome = isPush(request) || reply.statusCode !== 200 ? reply.body : '';
    this.note('request', sender.name, url, Object.values(query), outcome);
    ok(![400, 500].includes(reply.statusCode), `The server could not take ${request.payload}`);
    await this.checkServer(sender.account, isPush(request) && byId(itemsIn(arriving)));
    return reply;
  }

  async checkServer(account, pushed) {
    if (account.history.has(this.practiceOf(account).account.revision)) return;
    const { rows: before, applied: earlier } = account;
    this.remember(account);
    const arrived = account.applied.slice(earlier.length);
    for (const item of arrived) item.firstAppliedAfterRestores ??= this.restores;
    const items = arrived
      .map(({ id }) => pushed.get(id))
      .map((item) => ({ ...item, at: Math.min(item.at, this.now) }));
    const model = pushed ? await replayed(before, items) : undefined;
    for (const { id, changes } of model?.effects ?? [])
      this.items.get(id).changedNothing = !changes?.length;
    await check(afterCommit, { world: this, account, before, rows: account.rows, arrived, model });
  }

  checkRestored(account) {
    const erased = [...account.rows].filter(([, { kind, data }]) => kind === 'client' && !data);
    this.remember(account);
    const { rows } = account;
    return check(afterCommit, { world: this, account, before: new Map(erased), rows, arrived: [] });
  }

  async checkPhone(phone) {
    const earlier = phone.checkedView ?? phone.view;
    await phone.look();
    const { view, account } = phone;
    phone.checkedView = view;
    if (view === earlier) return;
    const model = await replayed(view.held, view.outbox);
    await check(afterDeviceStep, { world: this, account, earlier, view, rows: view.shown, model });
  }

  #tampered(request, sender) {
    const { alterAction } = this.tampering;
    if (!alterAction || !isPush(request)) return request;
    const body = JSON.parse(request.payload);
    for (const item of body.items) item.action = alterAction(item.action, sender);
    return { ...request, payload: JSON.stringify(body) };
  }
}
