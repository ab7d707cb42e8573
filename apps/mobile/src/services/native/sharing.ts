import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type { SharingService } from '../sharing';

export const sharing: SharingService = {
  copyText: (text) => Clipboard.setString(text),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareDownload({ url, headers, fileName, mime }) {
    const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: path, headers }).promise;
    if (statusCode !== 200) throw new Error(`The download failed with status ${statusCode}.`);
    await Share.open({ url: `file://${path}`, type: mime, failOnCancel: false });
  },
};
