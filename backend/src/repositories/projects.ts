import type { Project } from '@yarn-shop/core/project/project';
import { and, count, eq, gte, lt, sql, sum } from 'drizzle-orm';
import type { Db } from '../db/open';
import { libraryEntries, patterns, products } from '../db/schema/catalog';
import { orders } from '../db/schema/commerce';
import { projects } from '../db/schema/projects';
import { sizeNames } from './library';

export type ProjectRow = Omit<typeof projects.$inferSelect, 'bytes'>;

/**
 * When the database started, and its oldest running transaction. After a restore or a failover,
 * transaction ids may have started again lower, which the first part gives away.
 */
async function readCursor(db: Db): Promise<string> {
  const started = sql`extract(epoch from pg_postmaster_start_time())::bigint`;
  const [row] = await db
    .select({ cursor: sql<string>`${started} || '.' || pg_snapshot_xmin(snapshot)` })
    .from(sql`pg_current_snapshot() as snapshot`);
  return row?.cursor ?? '';
}

/** A cursor from another run of the database rules nothing out. The upper bound leaves out restored rows. */
function writtenBetween(since: string, now: string) {
  const [started, transaction] = since.split('.');
  if (!now.startsWith(`${started}.`)) return undefined;
  const unborn = sql`pg_snapshot_xmax(pg_current_snapshot())::text::bigint`;
  return and(gte(projects.writtenBy, Number(transaction)), lt(projects.writtenBy, unborn));
}

/** Each write is one statement, and says false if another request got there first. */
export function projectStore(db: Db) {
  const written = { id: projects.id };
  const byId = db
    .select()
    .from(projects)
    .where(eq(projects.id, sql.placeholder('id')))
    .prepare('project_by_id');

  return {
    find: async (id: string): Promise<ProjectRow | undefined> => (await byId.execute({ id }))[0],

    async insert(id: string, userId: string, project: Project | null): Promise<boolean> {
      const insert = db.insert(projects).values({ id, userId, project }).onConflictDoNothing();
      return (await insert.returning(written)).length > 0;
    },

    async replace({ id, writtenBy }: ProjectRow, project: Project | null): Promise<boolean> {
      const unchanged = and(eq(projects.id, id), eq(projects.writtenBy, writtenBy));
      return (await db.update(projects).set({ project }).where(unchanged).returning(written)).length > 0;
    },

    async usage(userId: string): Promise<{ projects: number; bytes: number }> {
      const [used] = await db
        .select({ projects: count(projects.bytes), bytes: sum(projects.bytes) })
        .from(projects)
        .where(eq(projects.userId, userId));
      return { projects: used?.projects ?? 0, bytes: Number(used?.bytes ?? 0) };
    },

    /** The cursor is read before the rows, so a write that commits between the two is sent again, not missed. */
    async changedSince(userId: string, since = ''): Promise<{ rows: ProjectRow[]; cursor: string }> {
      const cursor = await readCursor(db);
      const rows = await db
        .select()
        .from(projects)
        .where(and(eq(projects.userId, userId), writtenBetween(since, cursor)));
      return { rows, cursor };
    },

    /** `bought` stays true after a refund. */
    async pattern(userId: string, patternId: string) {
      const owned = and(eq(libraryEntries.userId, userId), eq(libraryEntries.patternId, patternId));
      const line = JSON.stringify([{ productId: patternId }]);
      const ordered = and(eq(orders.userId, userId), sql`${orders.items} @> ${line}::text::jsonb`);
      const [pattern] = await db
        .select({
          title: products.title,
          sizes: sizeNames,
          lineIds: sql<string[]>`jsonb_path_query_array(${patterns.lines}, '$[*].id')`,
          bought: sql<boolean>`exists (select from ${libraryEntries} where ${owned})
            or exists (select from ${orders} where ${ordered})`,
        })
        .from(patterns)
        .innerJoin(products, eq(products.id, patterns.productId))
        .where(eq(patterns.productId, patternId));
      return pattern;
    },
  };
}

export type ProjectStore = ReturnType<typeof projectStore>;
