import {serializeBlock} from './serialization';

function getBlockHtml(block) {
  return serializeBlock(block).html;
}

export function getAllBlocks(doc) {
  return doc.children.map(getBlockHtml);
}

/** Describes the change between two documents as one splice of top-level blocks. */
export function getBlockSplice(previousDoc, nextDoc) {
  const previous = previousDoc.children;
  const next = nextDoc.children;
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
    blocks: next
      .slice(prefixCount, next.length - suffixCount)
      .map(getBlockHtml),
  };
}
