/**
 * Runs in the page. Lists text that is clipped or overlaps other text, and controls that are small,
 * unlabelled or cannot be scrolled to and tapped, on the topmost screen or sheet.
 */
export function layoutFaults(): string[] {
  const faults: string[] = [];
  const root =
    document.querySelector('dialog[open]') ??
    document.querySelector('[aria-modal="true"]') ??
    document.body;
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
  const ancestors = (element: Element | null): Element[] =>
    element ? [element, ...ancestors(element.parentElement)] : [];
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  const texts: { words: string; box: DOMRect; scroller: Element | undefined; element: Element }[] =
    [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const words = node.textContent!.trim();
    if (!words || !isShown(element) || element.closest('textarea')) continue;
    // Only the pitch's name plates and its heading may end in an ellipsis.
    const mayBeCut = getComputedStyle(element).textOverflow === 'ellipsis';
    // Word by word, since the space at the end of a wrapped line hangs outside its box.
    const boxes = [...node.textContent!.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });
    const chain = ancestors(element);
    const scroller = chain.find((one) => scrolls(getComputedStyle(one).overflowY));
    for (const box of mayBeCut ? [element.getBoundingClientRect()] : boxes) {
      if (box.width < 1) continue;
      texts.push({ words, box, scroller, element });
      let [across, down] = [!element.closest('[data-testid="skill-headings"]'), true];
      for (const holder of chain) {
        const { overflowX, overflowY } = getComputedStyle(holder);
        const edge = holder.getBoundingClientRect();
        const slack = box.height * 0.2;
        across &&= !scrolls(overflowX);
        down &&= !scrolls(overflowY);
        const binds = holder.matches(
          '[role="button"], [role="radio"], [role="checkbox"], [data-testid$="-cell"]',
        );
        const cutAcross =
          across &&
          (binds || overflowX !== 'visible') &&
          (box.left < edge.left - 1 || box.right > edge.right + 1);
        const cutDown =
          down &&
          (binds || overflowY !== 'visible') &&
          (box.top < edge.top - slack || box.bottom > edge.bottom + slack);
        if (cutAcross || cutDown) faults.push(`Clipped: ${words}`);
      }
    }
  }

  texts.forEach((one, at) => {
    for (const other of texts.slice(at + 1)) {
      if (one.element === other.element || one.scroller !== other.scroller) continue;
      const wide =
        Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left);
      const tall =
        Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top);
      const slack = Math.min(one.box.height, other.box.height) * 0.25;
      if (wide > 1 && tall > slack) faults.push(`Overlap: ${one.words} / ${other.words}`);
    }
  });

  const moved = [...root.querySelectorAll('*')].filter(
    (one) => one.scrollHeight > one.clientHeight || one.scrollWidth > one.clientWidth,
  );
  const offsets = moved.map((one) => [one.scrollLeft, one.scrollTop] as const);
  for (const control of root.querySelectorAll(
    'button, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]',
  )) {
    if (!isShown(control)) continue;
    const label = control.getAttribute('aria-label') ?? control.textContent;
    if (!label) faults.push(`Unlabelled: ${control.outerHTML.slice(0, 80)}`);
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const box = control.getBoundingClientRect();
    if (box.width < 47.5 || box.height < 47.5) faults.push(`Small: ${label}`);
    const hit = document.elementFromPoint(box.left + box.width / 2, box.top + box.height / 2);
    if (!control.contains(hit) && !control.matches('[aria-disabled="true"]'))
      faults.push(`Unreachable: ${label}`);
  }
  moved.forEach((one, at) => ([one.scrollLeft, one.scrollTop] = offsets[at]!));
  return [...new Set(faults)];
}
