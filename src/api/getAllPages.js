const MAX_PAGE_SIZE = 200;

/** Follows `nextCursor` until the list at `path` is complete, and returns its items. */
export async function getAllPages(client, path, options) {
  const items = [];
  let cursor;
  do {
    const params = { cursor, limit: MAX_PAGE_SIZE };
    const page = await client.get(path, { ...options, params });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
