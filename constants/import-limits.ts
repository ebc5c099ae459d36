export const BYTES_PER_MEGABYTE = 1_000_000;

/** One picked file or zip entry. A 200,000-episode backup is about 40 MB. */
export const MAX_FILE_BYTE_COUNT = 150 * BYTES_PER_MEGABYTE;

/**
 * All picked files, and all inflated entries of one zip. A 200,000-episode
 * Trakt history, the most verbose format, is about 140 MB.
 */
export const MAX_TOTAL_BYTE_COUNT = 400 * BYTES_PER_MEGABYTE;

/** CSV lines, JSON list items or watched episodes in one import. */
export const MAX_ROW_COUNT = 1_000_000;
