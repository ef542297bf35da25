import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { runWithAccountLock } from '../db/runWithAccountLock.js';
import { gateways } from '../db/schema.js';
import { HttpError } from '../errors.js';
import { MAX_GATEWAYS_PER_ACCOUNT } from '../limits.js';
import type { GatewayRecord } from '../schemas/gateway.js';

export function createGatewayService(database: Database) {
  const listQuery = database
    .select({
      id: gateways.id,
      model: gateways.model,
      serial: gateways.serial,
      pairedAt: gateways.pairedAt,
    })
    .from(gateways)
    .where(eq(gateways.accountId, sql.placeholder('accountId')))
    .orderBy(desc(gateways.pairedAt), gateways.id)
    .prepare();

  async function listRecords(accountId: string): Promise<GatewayRecord[]> {
    const rows = await listQuery.execute({ accountId });
    return rows.map((row) => ({ ...row, pairedAt: row.pairedAt.toISOString() }));
  }

  async function saveRecord(accountId: string, record: GatewayRecord): Promise<GatewayRecord> {
    const { id, model, serial } = record;
    const pairedAt = new Date(record.pairedAt);

    await runWithAccountLock(database, accountId, async (transaction) => {
      const otherRecordCount = await transaction.$count(
        gateways,
        and(eq(gateways.accountId, accountId), ne(gateways.id, id)),
      );
      if (otherRecordCount >= MAX_GATEWAYS_PER_ACCOUNT) {
        const message = `An account can have at most ${MAX_GATEWAYS_PER_ACCOUNT} pairing records.`;
        throw new HttpError(409, 'gateway_limit_reached', message);
      }
      await transaction
        .insert(gateways)
        .values({ accountId, id, model, serial, pairedAt })
        .onDuplicateKeyUpdate({ set: { model, serial, pairedAt } });
    });
    return { id, model, serial, pairedAt: pairedAt.toISOString() };
  }

  async function deleteRecord(accountId: string, id: string): Promise<void> {
    await database
      .delete(gateways)
      .where(and(eq(gateways.accountId, accountId), eq(gateways.id, id)));
  }

  return { listRecords, saveRecord, deleteRecord };
}
