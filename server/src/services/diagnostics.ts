import type { Database } from '../db/database.js';
import { diagnostics } from '../db/schema.js';
import { formatReadableCode, generateReadableCode } from '../readableCode.js';
import type { DiagnosticsReport } from '../schemas/diagnostics.js';

const REFERENCE_LENGTH = 8;

export function createDiagnosticsService(database: Database) {
  /** Returns the reference by which support finds the report. */
  async function saveReport(accountId: string, report: DiagnosticsReport): Promise<string> {
    const reference = formatReadableCode(generateReadableCode(REFERENCE_LENGTH));
    await database
      .insert(diagnostics)
      .values({ reference, accountId, report, createdAt: new Date() });
    return reference;
  }

  return { saveReport };
}
