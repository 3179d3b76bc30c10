import {getBlocks} from './serialization';

/** Describes the change between two documents as one splice of blocks. */
export function getBlockSplice(previousDoc, nextDoc) {
  const previous = getBlocks(previousDoc);
  const next = getBlocks(nextDoc);
  const maxSharedCount = Math.min(previous.length, next.length);

  let prefixCount = 0;
  while (
    prefixCount < maxSharedCount &&
    previous[prefixCount] === next[prefixCount]
  ) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxSharedCount &&
    previous[previous.length - 1 - suffixCount] ===
      next[next.length - 1 - suffixCount]
  ) {
    suffixCount += 1;
  }

  return {
    startIndex: prefixCount,
    deleteCount: previous.length - prefixCount - suffixCount,
    blocks: next.slice(prefixCount, next.length - suffixCount),
  };
}
