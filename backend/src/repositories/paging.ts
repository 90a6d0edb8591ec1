const PAGE_SIZE = 25;

/** Reads one page of a query, and one row more to learn whether another page follows. */
export async function paged<Row>(
  page: number,
  read: (limit: number, offset: number) => PromiseLike<Row[]>,
  size = PAGE_SIZE,
) {
  const rows = await read(size + 1, (page - 1) * size);
  return { items: rows.slice(0, size), nextPage: rows.length > size ? page + 1 : null };
}
