import { compact } from 'es-toolkit';
import type { Anchor, Block, Letter } from './letter';

function anchor({ label, url }: Anchor): string {
  return `${label}:\n${url}`;
}

function quote(text: string): string {
  return `“${text}”`;
}

function block(content: Block): string {
  switch (content.type) {
    case 'paragraph':
    case 'code':
      return content.text;
    case 'quote':
      return quote(content.text);
    case 'button':
      return anchor(content);
    case 'card':
      return compact([
        content.eyebrow,
        content.title,
        content.details,
        ...(content.facts ?? []),
        content.flag?.text,
        content.quote && quote(content.quote),
        content.button ? anchor(content.button) : content.url,
      ]).join('\n');
  }
}

export function letterAsText({ heading, blocks, footer, footerLink }: Letter): string {
  const signature = compact(['-- ', footer, footerLink && anchor(footerLink)]).join('\n');
  return [heading, ...blocks.map(block), signature].join('\n\n');
}
