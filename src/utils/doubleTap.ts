/** From one release to the next. The taps of a double tap are 130 to 180 ms apart, and each is held. */
export const DOUBLE_TAP_MS = 350;
/** How far a thumb strays between the two, in points. */
export const DOUBLE_TAP_REACH = 40;

export interface Press {
  /** When the phone felt it, which on a slow phone is well before the script hears of it. */
  time: number;
  x: number;
  y: number;
  control: object;
  /** What the control stood for. A row that now shows someone else is another control. */
  meaning: string;
  bounds: { left: number; top: number; right: number; bottom: number };
}

/**
 * True for the second tap of a double tap that has landed on whatever took the first control's
 * place. The same control counts again, and so does a neighbour, however soon it is tapped.
 */
export function landsOnReplacement(first: Press, second: Press): boolean {
  const { left, top, right, bottom } = first.bounds;
  const { x, y } = second;
  return (
    (second.control !== first.control || second.meaning !== first.meaning) &&
    second.time - first.time < DOUBLE_TAP_MS &&
    Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_REACH &&
    x >= left &&
    x < right &&
    y >= top &&
    y < bottom
  );
}

let lastCounted: Press | null = null;

/** Whether a press should act. One thumb serves every control, so they share this memory. */
export function pressCounts(press: Press): boolean {
  if (lastCounted && landsOnReplacement(lastCounted, press)) return false;
  lastCounted = press;
  return true;
}
