import { escape } from 'es-toolkit';

/** HTML that is safe to send, because only `markup` makes it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | Markup[] | string | undefined;

function sourceOf(part: Part = ''): string {
  if (typeof part === 'string') return escape(part).replaceAll('\n', '<br>');
  return Array.isArray(part) ? part.map(sourceOf).join('') : part.source;
}

/** A template that escapes every string put into it, so users' text stays text. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: template }, ...parts.map(part => sourceOf(part))) };
}
