import type { Api } from './api';
import type { Database } from './db/database';
import type { Blobs } from './files/blobs';

/** One copy of a practice and its line to the server. Nothing built on it knows the platform. */
export type Device = {
  db: Database;
  api: Api;
  /** Encrypted at rest. */
  files: Blobs;
  /** The device's own clock, right or wrong. */
  clock(): number;
  newId(): string;
  random(): number;
};
