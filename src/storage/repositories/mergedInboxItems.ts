import type { SqlConnection } from '../../services/database';
import { insertRows } from '../sql';

export async function isInboxItemMerged(
  connection: SqlConnection,
  itemId: string,
): Promise<boolean> {
  const rows = await connection.execute(
    'SELECT id FROM merged_inbox_items WHERE id = ?',
    [itemId],
  );
  return rows.length > 0;
}

/** Rejects if the item was merged before, which rolls back a second merge. */
export function markInboxItemMerged(
  connection: SqlConnection,
  itemId: string,
): Promise<void> {
  return insertRows(connection, 'merged_inbox_items', [{ id: itemId }]);
}
