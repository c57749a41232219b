// A commit holds up to 10 MiB, and a deletion counts with the size of its document.
const BATCH_CHUNK_COUNT = 12;

/** Splits chunks or their ids into groups that fit one commit even at the largest chunk size. */
export function listChunkBatches(chunks) {
  return Array.from({ length: Math.ceil(chunks.length / BATCH_CHUNK_COUNT) }, (_, index) =>
    chunks.slice(index * BATCH_CHUNK_COUNT, (index + 1) * BATCH_CHUNK_COUNT),
  );
}
