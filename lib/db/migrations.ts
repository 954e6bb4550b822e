/** Step n takes a store from format n to n + 1. A released step never changes. */
export const migrations: string[][] = [
  [
    `create table records (
      seq integer primary key, id text not null unique, kind text not null, revision integer not null,
      at integer, until integer, data text
    ) strict`,
    'create index records_by_time on records (kind, at, until) where at is not null',
    `create table labels (
      label text not null, at integer not null, seq integer not null, primary key (label, at, seq)
    ) strict, without rowid`,
    'create table counters (name text primary key, value integer not null) strict, without rowid',
    ...['client', 'inquiry', 'entry', 'attachment'].map(
      (kind) => `create virtual table search_${kind} using fts5 (
        words, content = '', contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '-'"
      )`,
    ),
    'create table shadows (id text primary key, kind text not null, existed integer not null, data text) strict',
    `create table outbox (
      seq integer primary key, id text not null unique, at integer not null, state text not null,
      everSent integer not null, attempts integer not null, retryAt integer not null, error text,
      rowIds text not null, action text not null
    ) strict`,
    `create table files (
      id text primary key, failed integer not null, attempts integer not null, retryAt integer not null, error text
    ) strict`,
    'create table locals (key text primary key, value text not null) strict',
  ],
];
