/** Matches `awhile://tracker/<id>` and the same path under a development server's address. */
const TRACKER_LINK_PATTERN = /^[^?#]*?\/tracker\/([^/?#]+)\/?(?:[?#]|$)/;

export function createTrackerLink(trackerId: string): string {
  return `awhile://tracker/${encodeURIComponent(trackerId)}`;
}

/** Returns the tracker id in `url`, or `null` if `url` is not a tracker link. */
export function parseTrackerLink(url: string): string | null {
  const encodedId = TRACKER_LINK_PATTERN.exec(url)?.[1];
  if (encodedId === undefined) return null;
  try {
    return decodeURIComponent(encodedId);
  } catch {
    // An invalid percent escape is reported like any other unknown id.
    return encodedId;
  }
}
