import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";

/** The steps of SQLite's plan for each query that `read` makes. The queries themselves find nothing. */
export const queryPlans = (database: DiaryDatabase, read: (sql: Sql) => Promise<unknown>) =>
  database.read(async (sql) => {
    const plans: string[][] = [];
    await read({
      ...sql,
      getAllAsync: async (source, params) => {
        const query = `EXPLAIN QUERY PLAN ${source}`;
        const steps = await sql.getAllAsync<{ detail: string }>(query, params);
        plans.push(steps.map(({ detail }) => detail));
        return [];
      },
    });
    return plans;
  });
