import {textToBytes, toBase64} from '@fobless/protocol';
import Share from 'react-native-share';
import type {FileShare} from '../../src/services/FileShare';

export const fileShare: FileShare = {
  async share({name, mimeType, text}) {
    // Given one `url`, Android adds an extension of its own, which is ".null" for GPX.
    await Share.open({
      urls: [`data:${mimeType};base64,${toBase64(textToBytes(text))}`],
      filenames: [name.replace(/[/\\]/g, '-')],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
