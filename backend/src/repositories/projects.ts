import type { Project } from '@yarn-shop/core/project/project';
import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../db/open';
import { libraryEntries, patterns, products } from '../db/schema/catalog';
import { orders } from '../db/schema/commerce';
import { projects } from '../db/schema/projects';

export type ProjectRow = typeof projects.$inferSelect;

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

    countLive: (userId: string): PromiseLike<number> =>
      db.$count(projects, and(eq(projects.userId, userId), isNotNull(projects.project))),

    /** The cursor is read before the rows, so a write that commits between the two is sent again, not missed. */
    async changedSince(userId: string, since: number): Promise<{ rows: ProjectRow[]; cursor: number }> {
      const [snapshot] = await db
        .select({ cursor: sql`pg_snapshot_xmin(snapshot)::text`.mapWith(Number) })
        .from(sql`pg_current_snapshot() as snapshot`);
      const cursor = snapshot?.cursor ?? 0;
      // A cursor from the future was given by a database that has since been replaced.
      const from = since > cursor ? 0 : since;
      const mine = and(eq(projects.userId, userId), gte(projects.writtenBy, from));
      return { rows: await db.select().from(projects).where(mine), cursor };
    },

    /** `bought` stays true after a refund. */
    async pattern(userId: string, patternId: string) {
      const owned = and(eq(libraryEntries.userId, userId), eq(libraryEntries.patternId, patternId));
      const line = JSON.stringify([{ productId: patternId }]);
      const ordered = and(eq(orders.userId, userId), sql`${orders.items} @> ${line}::text::jsonb`);
      const [pattern] = await db
        .select({
          title: products.title,
          sizes: sql<string[]>`jsonb_path_query_array(${patterns.sizeTable}, '$[*].size')`,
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
