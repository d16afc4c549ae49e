import { sumOf } from '../../utils';

/** What one side is to end up with. */
export interface Quota {
  size: number;
  total: number;
}

const commonFactor = (one: number, other: number): number =>
  other === 0 ? one : commonFactor(other, one % other);

/** What arithmetic needs to know of a squad. */
export interface Sums {
  players: number;
  total: number;
  /** The ratings that occur. */
  ratings: number[];
}

/**
 * Every way to share out a squad with sizes within one and exactly this gap, as far as arithmetic
 * can tell. The most even come first, and then those that give more to the larger sides.
 */
export function quotasWithGap(
  gap: number,
  { players, total, ratings }: Sums,
  count: number,
): Quota[][] {
  const base = ratings[0] ?? 0;
  // Swapping players changes a total only in steps of this.
  const step = ratings.reduce((all, rating) => commonFactor(all, Math.abs(rating - base)), 0);
  const isInStep = ({ size, total }: Quota): boolean =>
    step === 0 ? total === size * base : (total - size * base) % step === 0;
  const found: Quota[][] = [];

  function extend(quotas: Quota[], least: number, left: number): void {
    const later = count - quotas.length - 1;
    if (later < 0) {
      const totals = quotas.map((quota) => quota.total);
      if (totals.includes(least) && totals.includes(least + gap)) found.push(quotas);
      return;
    }
    const size = Math.floor((players + later) / count);
    const last = quotas.at(-1);
    // Sides of one size are interchangeable, so their totals need only be tried in one order.
    const most = Math.min(last?.size === size ? last.total : least + gap, left - later * least);
    for (let next = most; next >= Math.max(least, left - later * (least + gap)); next--) {
      const quota = { size, total: next };
      if (isInStep(quota)) extend([...quotas, quota], least, left - next);
    }
  }

  for (let least = Math.floor(total / count); least >= total / count - gap; least--)
    extend([], least, total);
  const unevenness = (quotas: Quota[]): number => sumOf(quotas, (quota) => quota.total ** 2);
  return found.sort((one, other) => unevenness(one) - unevenness(other));
}
