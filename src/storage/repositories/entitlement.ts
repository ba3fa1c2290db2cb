import type { Entitlement, ProPlan } from '../../domain/entitlement';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows } from '../sql';

interface EntitlementRow {
  is_pro: number;
  product: ProPlan | null;
  expires_at: string | null;
  checked_at: string;
}

/** Returns null until the app store has answered once. */
export async function selectEntitlement(
  connection: SqlConnection,
): Promise<Entitlement | null> {
  const [row] = await selectRows<EntitlementRow>(
    connection,
    'SELECT * FROM entitlement',
  );
  if (!row) {
    return null;
  }
  return {
    isPro: row.is_pro === 1,
    product: row.product,
    expiresAt: row.expires_at,
    checkedAt: row.checked_at,
  };
}

export async function replaceEntitlement(
  connection: SqlConnection,
  entitlement: Entitlement,
): Promise<void> {
  await connection.execute('DELETE FROM entitlement');
  await insertRows(connection, 'entitlement', [
    {
      is_pro: Number(entitlement.isPro),
      product: entitlement.product,
      expires_at: entitlement.expiresAt,
      checked_at: entitlement.checkedAt,
    },
  ]);
}
