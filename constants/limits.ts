/** iOS keeps at most 64 pending notifications. */
export const MAX_PENDING_ALERTS = 50;
export const MAX_SHORTCUTS = 3;
export const MAX_CONCURRENT_REQUESTS = 4;

/** To Watch starts this many days before a show was starred. */
export const TO_WATCH_LOOKBACK_DAYS = 7;

export const MIN_SEARCH_LENGTH = 2;
export const SEARCH_DEBOUNCE_MS = 400;

export const MAX_OVERRIDE_DAYS = 365;
export const MAX_OVERRIDE_HOURS = 23;
