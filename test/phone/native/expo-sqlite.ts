import { Platform } from 'react-native';
import { phone } from '../support/phone';

const { sqlite } = hardware;
const SQLITE_ROW = 100;

/** iOS binds every number as a double, Android a whole one as an integer. */
function bind(statement, index, value) {
  if (value === undefined) throw new Error('Unsupported parameter type');
  if (value === null || typeof value === 'string') return sqlite.bind(statement, index, value);
  return Platform.OS === 'android' && Number.isInteger(Number(value))
    ? sqlite.bind_int64(statement, index, BigInt(value))
    : sqlite.bind_double(statement, index, Number(value));
}

export async function openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing = true }) {
  const db = await sqlite.open_v2(name === ':memory:' ? name : `/app/documents/SQLite/${name}`);
  let closed = false;
  return {
    async getAllAsync(sql, parameters) {
      if (closed) throw new Error('Access to closed resource');
      if (/^pragma (key|cipher_version)/.test(sql) && !phone.hasSqlCipher) return [];
      if (sql === 'pragma cipher_version') return [{ cipher_version: '4.7.0 community' }];
      const rows = [];
      for await (const statement of sqlite.statements(db, sql)) {
        parameters.forEach((value, index) => bind(statement, index + 1, value));
        const names = sqlite.column_names(statement);
        while ((await sqlite.step(statement)) === SQLITE_ROW)
          rows.push(
            Object.fromEntries(sqlite.row(statement).map((value, at) => [names[at], value])),
          );
        // The module prepares only the first statement of a text.
        break;
      }
      return rows;
    },
    async closeAsync() {
      if (finalizeUnusedStatementsBeforeClosing)
        throw new Error('FTS5 statements were freed twice');
      closed = true;
      await sqlite.close(db);
    },
  };
}
