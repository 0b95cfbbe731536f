export function byId<T extends HTMLElement = HTMLElement>(id: string): T {
  return document.getElementById(id) as T;
}

export function each<T extends HTMLElement = HTMLElement>(
  selector: string,
  visit: (element: T) => void,
): void {
  document.querySelectorAll<T>(selector).forEach(visit);
}

export function setVisible(id: string, isVisible: unknown): void {
  byId(id).hidden = !isVisible;
}

/** Only ever as text, so nothing that a person wrote can become markup. No text hides it. */
export function setText(id: string, text: string | null | undefined): void {
  const element = byId(id);
  element.hidden = !text;
  // Writing the same text again would drop the reader's selection, and be read aloud twice.
  if (text && element.textContent !== text) element.textContent = text;
}

export function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** After a tap has taken its own button away, keyboards and screen readers go on from its result. */
export function focusOutcome(): void {
  const outcomes = ['noticeTitle', 'request', 'finished', 'thread'].map(id => byId(id));
  outcomes.find(({ offsetParent }) => offsetParent !== null)?.focus();
}
