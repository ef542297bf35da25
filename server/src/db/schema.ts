import {
  bigint,
  char,
  datetime,
  index,
  int,
  json,
  mysqlTable,
  primaryKey,
  varchar,
} from 'drizzle-orm/mysql-core';
import { MAX_EMAIL_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';
import type { DiagnosticsReport } from '../schemas/diagnostics.js';

// Drizzle cannot declare a collation, so each CREATE TABLE in drizzle/ sets utf8mb4_bin itself.

const UUID = { length: 36 };
const SHA256_HEX = { length: 64 };
const SHA256_BASE64URL = { length: 43 };
const ARGON2_HASH = { length: 255 };
const MILLISECONDS = { fsp: 3 } as const;

function createAccountIdColumn() {
  return char('account_id', UUID)
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const accounts = mysqlTable('accounts', {
  id: char('id', UUID).primaryKey(),
  authSubject: varchar('auth_subject', { length: MAX_EMAIL_LENGTH }).notNull().unique(),
  displayName: varchar('display_name', { length: MAX_TEXT_LENGTH }),
  createdAt: datetime('created_at', MILLISECONDS).notNull(),
});

export const credentials = mysqlTable('credentials', {
  accountId: createAccountIdColumn().primaryKey(),
  passwordHash: varchar('password_hash', ARGON2_HASH).notNull(),
  recoveryCodeHash: varchar('recovery_code_hash', ARGON2_HASH).notNull(),
});

export const authorizationCodes = mysqlTable(
  'authorization_codes',
  {
    codeHash: char('code_hash', SHA256_HEX).primaryKey(),
    accountId: createAccountIdColumn(),
    codeChallenge: char('code_challenge', SHA256_BASE64URL).notNull(),
    expiresAt: datetime('expires_at', MILLISECONDS).notNull(),
  },
  (table) => [index('authorization_codes_expires_at_index').on(table.expiresAt)],
);

export const sessions = mysqlTable(
  'sessions',
  {
    tokenHash: char('token_hash', SHA256_HEX).primaryKey(),
    accountId: createAccountIdColumn(),
    expiresAt: datetime('expires_at', MILLISECONDS).notNull(),
  },
  (table) => [index('sessions_expires_at_index').on(table.expiresAt)],
);

export const gateways = mysqlTable(
  'gateways',
  {
    accountId: createAccountIdColumn(),
    id: char('id', UUID).notNull(),
    model: varchar('model', { length: MAX_TEXT_LENGTH }).notNull(),
    serial: varchar('serial', { length: MAX_TEXT_LENGTH }).notNull(),
    pairedAt: datetime('paired_at', MILLISECONDS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const diagnostics = mysqlTable(
  'diagnostics',
  {
    reference: varchar('reference', { length: 16 }).notNull(),
    accountId: createAccountIdColumn(),
    report: json('report').$type<DiagnosticsReport>().notNull(),
    createdAt: datetime('created_at', MILLISECONDS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reference, table.accountId] }),
    index('diagnostics_created_at_index').on(table.createdAt),
  ],
);

// RateLimiterMySQL inserts without column names, so the order of these columns is fixed.
export const rateLimitCounters = mysqlTable(
  'rate_limit_counters',
  {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: int('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number', unsigned: true }),
  },
  (table) => [index('rate_limit_counters_expire_index').on(table.expire)],
);
