import { directionOf } from '@overto/domain/links/direction';
import type { Anchor, Block, Card, Letter } from './letter';
import { markup, type Markup } from './markup';
import { DARK_STYLES, STYLES } from './styles';

function button({ label, url }: Anchor): Markup {
  return markup`<p style="${STYLES.buttonRow}"><a class="button" style="${STYLES.button}" href="${url}">${label}</a></p>`;
}

function quote(text: string): Markup {
  return markup`<p class="quote" dir="auto" style="${STYLES.quote}">${text}</p>`;
}

function card(content: Card): Markup {
  const { eyebrow, title, url, details, facts = [], flag } = content;
  const link =
    url && markup`<a class="brand" style="${STYLES.titleLink}" href="${url}">${title}&nbsp;›</a>`;
  return markup`<div class="card" style="${STYLES.card}">
${eyebrow && markup`<p class="muted" style="${STYLES.eyebrow}">${eyebrow}</p>`}
<h2 dir="auto" style="${STYLES.title}">${link ?? title}</h2>
${details && markup`<p dir="auto" style="${STYLES.details}">${details}</p>`}
${facts.map(fact => markup`<p class="muted" style="${STYLES.fact}">${fact}</p>`)}
${flag && markup`<span class="${flag.tone}" style="${STYLES[flag.tone]}">${flag.text}</span>`}
${content.quote && quote(content.quote)}
${content.button && button(content.button)}
</div>`;
}

function block(content: Block): Markup {
  switch (content.type) {
    case 'paragraph':
      return markup`<p style="${STYLES.paragraph}">${content.text}</p>`;
    case 'code':
      return markup`<p class="card" dir="ltr" style="${STYLES.code}">${content.text}</p>`;
    case 'quote':
      return quote(content.text);
    case 'button':
      return button(content);
    case 'card':
      return card(content);
  }
}

/** It loads nothing from anywhere, so opening it tells nobody. */
export function letterAsHtml(letter: Letter): string {
  const { language, subject, heading, blocks, footer, footerLink: link } = letter;
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${subject}</title>
${DARK_STYLES}
</head>
<body class="page" style="${STYLES.page}">
<div dir="${directionOf(language)}" style="${STYLES.column}">
<p class="brand" style="${STYLES.brand}">Overto</p>
<h1 style="${STYLES.heading}">${heading}</h1>
${blocks.map(block)}
<p class="muted" style="${STYLES.footer}">${footer}
${link && markup`<a class="muted" style="${STYLES.footerLink}" href="${link.url}">${link.label}</a>`}</p>
</div>
</body>
</html>`.source;
}
