/** A save that would make the stored queue too large to read. */
export class QueueFullError extends Error {}
