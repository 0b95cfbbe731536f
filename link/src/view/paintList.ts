import type { ListedTask } from '@overto/domain/links/linkView';
import { say } from '../state';
import { byId, create, setText } from './dom';
import { dateOf, shown } from './paintTask';

function cardOf({ token, title, due, status }: ListedTask): HTMLElement {
  const { text, lang } = shown(title);
  return create(
    'a',
    // The list stays open, and brings itself up to date when its reader comes back.
    { className: 'card', href: `#${token}`, target: '_blank' },
    create('b', { dir: 'auto', lang }, text),
    create('span', { className: 'due', hidden: !due }, due ? say('due', dateOf(due)) : ''),
    status === 'Cancelled' ? '' : create('span', { className: `chip ${status}` }, say(status)),
  );
}

/** The tasks that one text handed over together. */
export function paintList(listed: ListedTask[], senderName: string): void {
  setText('listTitle', say('asks', { name: senderName }));
  const cards = create('div', { id: 'listed', className: 'stack' }, ...listed.map(cardOf));
  if (!cards.isEqualNode(byId('listed'))) byId('listed').replaceWith(cards);
}
