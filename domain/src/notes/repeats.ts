import { isEqual } from 'es-toolkit';
import { fold } from '../text/fold';
import type { NoteDraft } from './draft';

export interface Finding extends NoteDraft {
  /** It came from a table or a list of actions, not from the discussion. */
  isListed: boolean;
}

function keyWords({ title }: NoteDraft): string[] {
  return fold(title).match(/\p{L}{4,}|\d+/gu) ?? [];
}

/** Minutes often give a task twice: in the discussion, and again in the list at the end. */
export function withoutRepeats(findings: Finding[]): Finding[] {
  const listed = findings
    .filter(({ isListed }) => isListed)
    .map(item => ({ item, words: keyWords(item) }));
  return findings.filter(finding => {
    if (finding.isListed) return true;
    // Where there is such a list, a loose remark outside it is only talk.
    if (listed.length > 0 && !finding.owner && !finding.due) return false;
    const own = keyWords(finding);
    const twin = listed.find(({ item, words }) => {
      const shared = own.filter(word => words.includes(word)).length;
      return (
        shared * 2 > Math.min(own.length, words.length) &&
        (!finding.owner || isEqual(item.owner, finding.owner))
      );
    });
    if (twin) twin.item.due ??= finding.due;
    return !twin;
  });
}
