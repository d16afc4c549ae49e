/**
 * Gives each row a column of its own so that the merits add up to the most that they can, by the
 * Hungarian method. There must be no fewer columns than rows. The result is each row's column.
 */
export function bestAssignment(merits: readonly (readonly number[])[]): number[] {
  const width = merits[0]?.length ?? 0;
  const rowPrices = new Array<number>(merits.length).fill(0);
  const columnPrices = new Array<number>(width).fill(0);
  // The extra column at the end holds the row that is being seated.
  const holders = new Array<number>(width + 1).fill(-1);

  merits.forEach((_, newcomer) => {
    const costs = new Array<number>(width).fill(Infinity);
    const cameFrom = new Array<number>(width).fill(width);
    const isReached = new Array<boolean>(width).fill(false);
    const reached: number[] = [];
    holders[width] = newcomer;

    // Finds the cheapest chain of displacements that ends in a free column.
    let column = width;
    let cost = 0;
    while (holders[column] !== -1) {
      const row = holders[column]!;
      const rowMerits = merits[row]!;
      const base = cost - rowPrices[row]!;
      const from = column;
      cost = Infinity;
      for (let at = 0; at < width; at++) {
        if (isReached[at]) continue;
        const through = base - rowMerits[at]! - columnPrices[at]!;
        if (through < costs[at]!) {
          costs[at] = through;
          cameFrom[at] = from;
        }
        if (costs[at]! < cost) {
          cost = costs[at]!;
          column = at;
        }
      }
      isReached[column] = true;
      reached.push(column);
    }

    rowPrices[newcomer]! += cost;
    for (const at of reached.slice(0, -1)) {
      rowPrices[holders[at]!]! += cost - costs[at]!;
      columnPrices[at]! -= cost - costs[at]!;
    }
    for (; column !== width; column = cameFrom[column]!)
      holders[column] = holders[cameFrom[column]!]!;
  });

  return merits.map((_, row) => holders.indexOf(row));
}
