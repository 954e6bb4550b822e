import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './schema';

/** Runs one statement. Its text must be fixed, with every value a parameter. */
export type Run = <Row>(text: string, values: unknown[]) => Promise<Row[]>;

export const runOn =
  (db: Database): Run =>
  async <Row>(text: string, values: unknown[]) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;

const names = new Map<string, string>();
const nameOf = (text: string) => names.get(text) ?? names.set(text, `s${names.size}`).get(text);

/**
 * A transaction whose statements are prepared once for each connection, and sent in the order
 * asked without waiting for earlier answers. Kysely can do neither.
 */
export async function inPipeline<T>(pool: Pool, work: (run: Run) => Promise<T>) {
  const client = await pool.connect();
  let ended = false;
  const run: Run = async (text, values) => {
    // Work that ran beside a failure may still be going, and the connection is someone else's by now.
    if (ended) throw new Error('The transaction has ended');
    return (await client.query({ name: nameOf(text), text, values })).rows;
  };
  try {
    const [, result] = await Promise.all([client.query('begin'), work(run)]).finally(
      () => (ended = true),
    );
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A statement of the transaction failed');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}
