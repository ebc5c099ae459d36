/** An allowlist, so that TV Time's account tables are never inflated. */
const NEEDED_NAME_PATTERNS = [
  /^cuelight-backup.*\.json$/,
  // TV Time's data export
  /^tracking-prod-records(-v2)?\.csv$/,
  /^(followed_tv_show|user_tv_show_data|seen_episode)\.csv$/,
  // TV Time Out and TV Time Liberator
  /^tvtime-series.*\.(csv|json)$/,
  /^shows\.json$/,
  // Trakt
  /^(watched-history|history|watched-shows|lists-watchlist|watchlist).*\.json$/,
  /^_errors\.json$/,
  /^seriesguide-shows.*\.json$/,
  /^showly_export.*\.json$/,
  // IMDb, which also names exports by UUID
  /^(watchlist|ratings|[0-9a-f-]{36})\.csv$/,
];

/** macOS metadata entries ("__MACOSX/._name") fail the anchored patterns. */
export function isNeededEntry(path: string): boolean {
  const name = getBaseName(path).toLowerCase();
  return NEEDED_NAME_PATTERNS.some((pattern) => pattern.test(name));
}

/** Some Windows tools write backslashes in entry paths. */
export function getBaseName(path: string): string {
  return path.slice(
    Math.max(path.lastIndexOf("/"), path.lastIndexOf("\\")) + 1,
  );
}
