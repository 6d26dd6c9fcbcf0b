import type { SqlJsStatic, SqlValue } from 'sql.js';

let engine: Promise<SqlJsStatic> | undefined;

/** Gives the rows of the last query, even when it has none. */
export async function runSql(source: string): Promise<string> {
  engine ??= import('sql.js').then(({ default: initSqlJs }) => initSqlJs());
  const database = new (await engine).Database();
  try {
    let result: SqlValue[][] = [];
    for (const statement of database.iterateStatements(source)) {
      const rows: SqlValue[][] = [];
      while (statement.step()) {
        rows.push(statement.get());
      }
      if (statement.getColumnNames().length > 0) {
        result = rows;
      }
    }
    return result
      .map(row => row.map(cell => cell ?? 'NULL').join(' | '))
      .join('\n');
  } finally {
    database.close();
  }
}
