/** A row or a column of the score grid, and where it lies. */
export interface Track<Item> {
  item: Item;
  start: number;
  size: number;
}

export function laidOut<Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number,
): Track<Item>[] {
  let end = 0;
  return items.map((item) => {
    const track = { item, start: end, size: sizeOf(item) };
    end += track.size;
    return track;
  });
}

export function indexAt(tracks: readonly Track<unknown>[], offset: number): number {
  const index = tracks.findIndex(({ start, size }) => start + size > offset);
  return index < 0 ? tracks.length - 1 : index;
}

/** The tracks that a window of this length shows from `first` on, and `spare` more at each end. */
export function inView<Item>(
  tracks: readonly Track<Item>[],
  first: number,
  length: number,
  spare: number,
): Track<Item>[] {
  const last = indexAt(tracks, (tracks[first]?.start ?? 0) + length);
  return tracks.slice(Math.max(0, first - spare), last + 1 + spare);
}

/** Rows are placed before they are drawn, so a name's lines are estimated, on the generous side. */
export function rowHeight(name: string, width: number, scale: number): number {
  const letters = Math.floor(width / (6.6 * scale));
  let [lines, used] = [1, -1];
  for (const { length } of name.split(/[ -]/)) {
    if (used >= 0 && used + 1 + length > letters) [lines, used] = [lines + 1, -1];
    lines += Math.floor((length - 1) / letters);
    used += 2 + ((length - 1) % letters);
  }
  return Math.max(50, 8 + 17 * scale * lines);
}
