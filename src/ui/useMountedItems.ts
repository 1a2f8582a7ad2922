import { useEffect, useState } from 'react';

/** Returns `batchSize` more of `items` per frame, so that a long list opens as fast as a short one. */
export function useMountedItems<Item>(items: readonly Item[], batchSize: number): Item[] {
  const itemCount = items.length;
  const [mountedCount, setMountedCount] = useState(batchSize);
  useEffect(() => {
    // Staying ahead of itemCount keeps the last item mounted when another is inserted before it.
    if (mountedCount > itemCount) return undefined;
    const frameId = requestAnimationFrame(() => setMountedCount(mountedCount + batchSize));
    return () => cancelAnimationFrame(frameId);
  }, [batchSize, itemCount, mountedCount]);
  return items.slice(0, mountedCount);
}
