import { byId } from '@/domain/collections';
import { Database } from '@/lib/db/database';
import { statements } from '@/lib/db/driver';
import { writeLocals } from '@/lib/db/locals';
import { clockOffsetOf } from '@/lib/sync/pull';
import { memoryDriver } from '../support/device';
import { apiOver } from './wire';

export class Crash extends Error {}

const listed = (shape, columns, table) =>
  `(select coalesce(group_concat(format('${shape}', ${columns})), '') from ${table})`;
const WHOLE_STORE =
  statements(`select format('{"records":[%s],"shadows":[%s],"outbox":[%s],"locals":{%s}}',
  ${listed('{"kind":"%s","id":"%s","revision":%d,"data":%s}', "kind, id, revision, coalesce(data, 'null')", 'records')},
  ${listed('{"id":"%s","existed":%d,"data":%s}', "id, existed, coalesce(data, 'null')", 'shadows')},
  ${listed('{"id":"%s","at":%d,"state":"%s","action":%s}', 'id, at, state, action', '(select * from outbox order by seq)')},
  ${listed('"%s":%s', 'key, value', 'locals')}
) as store`);

/** Opening SQLite and preparing its statements would take much of a short run. */
const spareDisks = [];
/** A Device on real SQLite, with a clock of its own and a process that can die at any statement. */
export class Phone {
  skew = 0;
  offline = false;
  statementsToLive = Infinity;
  #written = false;

  static async signIn(world, account, name) {
    const phone = Object.assign(new Phone(), {
      world,
      account,
      name,
      deviceId: world.dice.id(),
      newId: world.dice.id,
      random: world.dice.random,
      disk: spareDisks.pop() ?? (await memoryDriver()),
    });
    await phone.launch();
    await phone.renewToken();
    await phone.look();
    return phone;
  }

  clock = () => this.world.server.clock.now + this.skew;

  async launch() {
    this.statementsToLive = Infinity;
    this.busyLoops = new Set();
    this.editor = null;
    this.world.network.abandon(this);
    // What SQLite does on opening a file with a transaction left unfinished.
    await this.disk.run(statements('rollback')).catch(() => {});
    this.db = await Database.open({ run: (batch) => this.#run(batch), close: this.disk.close });
  }

  async renewToken() {
    const { server, network } = this.world;
    const { token, user, serverTime } = await server.signIn(this.account.email, this.deviceId);
    this.api = apiOver((request) => network.carry(this, request), token);
    const clockOffset = clockOffsetOf(serverTime, this.clock());
    await this.db.write(async (tx) => writeLocals(tx, { user, clockOffset }));
  }

  /** Reads the store past the code under test. `held` is the server's rows, beneath the Outbox. */
  async look() {
    if (!this.#written) return;
    this.#written = false;
    const [[{ store }]] = await this.disk.run(WHOLE_STORE);
    if (store === this.view?.store) return;
    const { records, shadows, outbox, locals } = JSON.parse(store);
    const held = byId(records);
    for (const { id, existed, data } of shadows) {
      if (existed) held.set(id, { ...held.get(id), data });
      else held.delete(id);
    }
    this.view = { store, shown: byId(records), held, outbox, ...locals };
  }

  async wipe() {
    await this.launch();
    const [tables] = await this.disk.run(
      statements(
        "select name from pragma_table_list where type <> 'shadow' and name not like 'sqlite%'",
      ),
    );
    await this.disk.run(statements(...tables.map(({ name }) => `delete from ${name}`)));
    spareDisks.push(this.disk);
  }

  async #run(batch) {
    this.#written ||= batch.some(({ sql }) => !sql.startsWith('select'));
    const rows = await this.disk.run(batch.slice(0, Math.max(0, this.statementsToLive)));
    if ((this.statementsToLive -= batch.length) < 0) throw new Crash();
    return rows;
  }
}
