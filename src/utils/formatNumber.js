const BYTES_PER_KILOBYTE = 1024;
const MAX_BADGE_COUNT = 99;

/** "1,204" */
export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** "1 page", "3 pages"; pass `plural` for an irregular noun. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "7", or "99+" above 99. */
export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** A `ratio` of 0.625 becomes "63%". */
export function formatPercent(ratio) {
  return `${Math.round(ratio * 100)}%`;
}

/** "340 KB" or "2.4 MB" */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  return `${Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}
