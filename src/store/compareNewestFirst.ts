/** Compares records whose IDs are version 7 UUIDs, which sort by creation time. */
export function compareNewestFirst(first: { id: string }, second: { id: string }): number {
  if (first.id === second.id) {
    return 0;
  }
  // `localeCompare` is a slow native call on Hermes.
  return first.id < second.id ? 1 : -1;
}
