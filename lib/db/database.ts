import type { Compilable } from 'kysely';
import { shortLog, statements, type Driver, type Rows, type Statement } from './driver';
import { migrations } from './migrations';

export type Query<Row = unknown> = Compilable<Row> | Statement;

function compiled(given: Query): Statement {
  const { sql, parameters } = 'compile' in given ? given.compile() : given;
  return { sql, parameters };
}

export class Transaction {
  changedRecords = false;
  private waiting: Statement[] = [];
  private running: Promise<unknown> = Promise.resolve();
  private nextCall: Promise<Rows[]> | undefined;
  private ended = false;

  constructor(private readonly driver: Driver) {}

  /** A write goes out with the next read or the commit, and its failure surfaces there. */
  run(write: Query) {
    this.waiting.push(compiled(write));
  }

  /** Reads that are asked for together share one call to the driver. */
  async all<Row>(read: Query<Row>) {
    const place = this.waiting.push(compiled(read)) - 1;
    return (await this.send())[place] as Row[];
  }

  async first<Row>(read: Query<Row>): Promise<Row | undefined> {
    return (await this.all(read))[0];
  }

  /** Resolves once the statements so far are handed over, so that the caller can work while SQLite does. */
  async sendAhead() {
    const earlier = this.running;
    if (this.waiting.length) this.send().catch(() => {});
    await earlier;
  }

  /** Work that ran beside a failure may still be going, and must not reach the store after this. */
  end() {
    this.ended = true;
    return this.running.catch(() => {});
  }

  /** After one failure every later call fails too, so nothing runs outside the transaction. */
  private send() {
    return (this.running = this.nextCall ??=
      this.running.then(() => {
        if (this.ended) throw new Error('The transaction has ended');
        this.nextCall = undefined;
        return this.driver.run(this.waiting.splice(0));
      }));
  }
}

export type Reader = Pick<Transaction, 'all' | 'first' | 'sendAhead'>;
type Listener = (change: { records: boolean }) => void;

export class StoreTooNew extends Error {}

/** One connection and one queue, so that a reader never sees half of a write. */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;
  private readonly listeners = new Set<Listener>();

  private constructor(private readonly driver: Driver) {}

  static async open(driver: Driver, steps = migrations) {
    const db = new Database(driver);
    try {
      const pragma = await db.read((reader) =>
        reader.first<{ user_version: number }>({ sql: 'pragma user_version' }),
      );
      const version = Number(pragma?.user_version);
      if (version > steps.length) throw new StoreTooNew();
      if (version < steps.length) {
        await db.write(async (tx) => {
          for (const sql of [
            ...steps.slice(version).flat(),
            `pragma user_version = ${steps.length}`,
          ])
            tx.run({ sql });
        });
      }
      return db;
    } catch (error) {
      await driver.close();
      throw error;
    }
  }

  read<T>(work: (reader: Reader) => Promise<T>) {
    return this.inTurn(work);
  }

  async write<T>(work: (tx: Transaction) => Promise<T>) {
    let records = false;
    const result = await this.transact('commit', async (tx) => {
      const value = await work(tx);
      records = tx.changedRecords;
      return value;
    });
    for (const listener of [...this.listeners]) listener({ records });
    return result;
  }

  /** Finds out what a write would do, and undoes it. */
  rehearse<T>(work: (tx: Transaction) => Promise<T>) {
    return this.transact('rollback', work);
  }

  onChange(listener: Listener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Empties the write-ahead log, which otherwise keeps its size and old versions of pages. */
  checkpoint() {
    return this.inTurn((tx) => {
      tx.run(shortLog);
      return tx.all({ sql: 'pragma wal_checkpoint(truncate)' });
    });
  }

  close() {
    this.listeners.clear();
    const closing = this.inTurn(() => this.driver.close());
    this.closed = true;
    return closing;
  }

  private transact<T>(ending: 'commit' | 'rollback', work: (tx: Transaction) => Promise<T>) {
    return this.inTurn(async (tx) => {
      try {
        tx.run({ sql: 'begin immediate' });
        const result = await work(tx);
        await tx.all({ sql: ending });
        return result;
      } catch (error) {
        await tx.end();
        // There is nothing to roll back if nothing was sent yet, or SQLite has done it already.
        await this.driver.run(statements('rollback')).catch(() => {});
        throw error;
      }
    });
  }

  private inTurn<T>(work: (tx: Transaction) => Promise<T>) {
    if (this.closed) return Promise.reject(new Error('The store is closed'));
    const tx = new Transaction(this.driver);
    const result = this.queue.then(() => work(tx));
    this.queue = result.catch(() => {}).then(() => tx.end());
    return result;
  }
}
