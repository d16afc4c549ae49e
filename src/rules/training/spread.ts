/** The gap between the highest and the lowest. */
export const spread = (values: readonly number[]): number =>
  Math.max(...values) - Math.min(...values);
