import { MINUTE } from '@overto/domain/time/durations';
import type { Sharing } from '../ports';
import { smsLink } from '../smsLink';
import { isPhoneBrowser } from './isPhoneBrowser';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}

async function saveJson(fileName: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the file only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

export const sharing: Sharing = {
  copy: text => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : null,
  composeText: isPhoneBrowser ? async (phone, text) => location.assign(smsLink(phone, text)) : null,
  saveJson,
};
