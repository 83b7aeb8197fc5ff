import { findPartitionIndex } from '../findPartitionIndex.js';

/**
 * Returns the `matches`, each { row, column, weight }, that increase strictly in both row and
 * column and have the greatest total weight. This aligns two sequences without reordering either.
 */
export function findHeaviestChain(matches) {
  // The best chain that ends at each column. Both column and totalWeight increase along the list.
  const chains = [];
  matches.sort((first, second) => first.row - second.row || second.column - first.column);
  for (const match of matches) {
    const { column } = match;
    const index = findPartitionIndex(0, chains.length, (other) => chains[other].column < column);
    const previous = index > 0 ? chains[index - 1] : null;
    const totalWeight = (previous?.totalWeight ?? 0) + match.weight;
    let endIndex = index;
    while (endIndex < chains.length && chains[endIndex].totalWeight < totalWeight) endIndex++;
    if (endIndex === chains.length || chains[endIndex].column > column) {
      chains.splice(index, endIndex - index, { match, column, totalWeight, previous });
    }
  }
  const chainMatches = [];
  for (let chain = chains.at(-1); chain; chain = chain.previous) chainMatches.push(chain.match);
  return chainMatches.reverse();
}
