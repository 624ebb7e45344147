/** Invalidate this query after a call that may have counted a scan. */
export const QUOTA_QUERY_KEY = ['quota'];
