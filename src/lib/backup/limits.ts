import { DAY_MS, MIB } from '@/lib/units';

export const MAX_MULTIPART_BYTES = 5 * MIB;
/** Drive requires a multiple of 256 KiB. */
export const CHUNK_BYTES = 8 * MIB;
/** Bytes that are read and not yet confirmed, across all files. */
export const MAX_BUFFERED_BYTES = 24 * MIB;
/** Drive expires a session after a week. */
export const MAX_SESSION_AGE_MS = 6 * DAY_MS;
export const MAX_SESSION_RESTARTS = 2;

/** Drive nests 100 folder levels, of which the root and the source folder take two. */
export const MAX_DIRECTORY_DEPTH = 98;
export const MAX_FILES_PER_SOURCE = 200_000;

export const MAX_CONSECUTIVE_TRANSIENT_FAILURES = 20;
export const MAX_LISTED_FAILURES = 100;
/** Passes an execution may repeat because something was deleted in Drive meanwhile. */
export const MAX_PASS_RESTARTS = 2;
