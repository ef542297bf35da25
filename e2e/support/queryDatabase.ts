import { createConnection, type RowDataPacket } from 'mysql2/promise';

/** Runs `sql` on the database of the account server under test. */
export async function queryDatabase(sql: string, values: string[]) {
  const connection = await createConnection(process.env.E2E_DATABASE_URL);
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}
