import { i18n } from '../../i18n/i18n';

/** "12 KB", "3.4 MB" or "1.2 GB", in the decimal units that the phones' file managers use. */
export function formatByteCount(
  byteCount: number,
  formatNumber: (value: number) => string,
): string {
  const formatSize = (unitByteCount: number) =>
    formatNumber(Math.round((byteCount / unitByteCount) * 10) / 10);
  if (byteCount >= 1e9) {
    return i18n.t('backup.gigabytes', { size: formatSize(1e9) });
  }
  if (byteCount >= 1e6) {
    return i18n.t('backup.megabytes', { size: formatSize(1e6) });
  }
  return i18n.t('backup.kilobytes', {
    size: formatNumber(Math.ceil(byteCount / 1e3)),
  });
}
