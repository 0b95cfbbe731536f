import { createHash } from 'node:crypto';
import type { Plugin } from 'vite';

const hashOf = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

function policyFor(script: string, style: string): string {
  return [
    "default-src 'none'",
    `script-src ${hashOf(script)}`,
    `style-src ${hashOf(style)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "require-trusted-types-for 'script'",
  ].join('; ');
}

/** Moves the script and the styles into the page, which saves a round trip, and allows only those. */
export function singlePage(): Plugin {
  return {
    name: 'single-page',
    transformIndexHtml: {
      order: 'post',
      handler(html, { bundle = {}, chunk }) {
        const script = chunk?.code ?? '';
        const style = Object.values(bundle)
          .flatMap(file =>
            file.type === 'asset' && file.fileName.endsWith('.css') ? file.source : [],
          )
          .join('');
        const policy = `<meta http-equiv="Content-Security-Policy" content="${policyFor(script, style)}">`;
        return html
          .replace(/\s+/g, ' ')
          .replaceAll('> <', '><')
          .replace(/<link rel="stylesheet".*?>/, '')
          .replace(
            /<script.*?<\/script>/,
            () => `${policy}<style>${style}</style><script type="module">${script}</script>`,
          );
      },
    },
  };
}
