import type { NamedCount } from '../../../domain/stats';
import { i18n } from '../../../i18n/i18n';

/** "Then came Mexican and Coffee", or null without a runner-up. */
export function describeRunnersUp(
  runnersUp: readonly NamedCount[],
): string | null {
  const [first, second] = runnersUp;
  if (!first) {
    return null;
  }
  return i18n.t('recap.runnersUp', {
    count: runnersUp.length,
    first: first.name,
    second: second?.name ?? '',
  });
}
