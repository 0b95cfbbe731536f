import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from '../ports';
import { smsLink } from '../smsLink';

const sharedFolder = (): string => `${BlobUtil.fs.dirs.CacheDir}/shared`;

/** Another app may still be reading a file when the sheet closes, so it goes at the next start. */
export async function discardSharedFiles(): Promise<void> {
  if (await BlobUtil.fs.exists(sharedFolder())) await BlobUtil.fs.unlink(sharedFolder());
}

export const sharing: Sharing = {
  copy: async text => Clipboard.setString(text),

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  composeText: (phone, text) => Linking.openURL(smsLink(phone, text)),

  async saveJson(fileName, json) {
    const path = `${sharedFolder()}/${fileName}`;
    await BlobUtil.fs.writeFile(path, json, 'utf8');
    await Share.open({ url: `file://${path}`, type: 'application/json', failOnCancel: false });
  },
};
