import type { KeyboardEvent } from 'react';

const stopsIn = (element: Element): HTMLElement[] =>
  [...element.querySelectorAll<HTMLElement>('*')].filter(({ tabIndex }) => tabIndex === 0);

/** Recycled rows lie in the page out of order, so a browser's own Tab would jump about the list. */
export function tabInOrder(event: KeyboardEvent): void {
  const list = event.currentTarget.parentElement;
  if (event.key !== 'Tab' || !list) return;
  const stops = ([...list.children] as HTMLElement[])
    .sort((a, b) => a.offsetTop - b.offsetTop)
    .flatMap(stopsIn);
  const at = stops.indexOf(event.target as HTMLElement);
  if (at < 0) return;
  const next = stops[at + (event.shiftKey ? -1 : 1)];

  // From either end, the browser goes on to whatever lies beyond the list.
  (next ?? stopsIn(list).at(event.shiftKey ? 0 : -1))?.focus({ preventScroll: true });
  if (!next) return;
  event.preventDefault();
  next.scrollIntoView({ block: 'center' });
}
