/**
 * Finds a maximum bipartite matching by augmenting paths and returns it as a map from right item to
 * left item. When not every left item can be matched, earlier items of `leftItems` take priority.
 */
export function findMaximumMatching<Left extends object, Right>(
  leftItems: readonly Left[],
  rightItems: readonly Right[],
  canMatch: (left: Left, right: Right) => boolean,
): Map<Right, Left> {
  const matching = new Map<Right, Left>();

  function augmentMatching(left: Left, visited: Right[]): boolean {
    for (const right of rightItems) {
      if (!canMatch(left, right) || visited.includes(right)) continue;
      visited.push(right);
      const currentLeft = matching.get(right);
      if (currentLeft === undefined || augmentMatching(currentLeft, visited)) {
        matching.set(right, left);
        return true;
      }
    }
    return false;
  }

  for (const left of leftItems) {
    if (matching.size === rightItems.length) break;
    augmentMatching(left, []);
  }
  return matching;
}
