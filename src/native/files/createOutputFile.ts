import type { DeliveryResult, OutputFile } from '@/platform/files';

import { saveDocuments } from '@react-native-documents/picker';
import { appendFile, writeFile } from 'react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';

import { catchCancellation } from './catchCancellation';
import { createTemporaryDirectory } from './temporaryDirectories';

interface FileReference {
  fileName: string;
  mimeType: string;
  url: string;
}

/** On Android, react-native-fs parses a path as a URI without encoding it first. */
const URI_SYNTAX_CHARACTERS = /[#%:?]/g;

async function saveFile({
  fileName,
  mimeType,
  url,
}: FileReference): Promise<DeliveryResult> {
  // Without `copy`, iOS moves the file and a second delivery fails.
  const results = await catchCancellation(
    saveDocuments({ copy: true, fileName, mimeType, sourceUris: [url] }),
  );
  if (results === null) {
    return 'cancelled';
  }
  if (results[0].error) {
    throw new Error(
      `saveDocuments failed for ${fileName}: ${results[0].error}`,
    );
  }
  return 'completed';
}

async function shareFile({
  mimeType,
  url,
}: FileReference): Promise<DeliveryResult> {
  const result = await Share.open({ failOnCancel: false, type: mimeType, url });
  return result.success ? 'completed' : 'cancelled';
}

export async function createOutputFile(
  fileName: string,
  mimeType: string,
): Promise<OutputFile> {
  if (fileName.includes('/')) {
    throw new RangeError(`fileName "${fileName}" contains a path separator`);
  }
  const directory = await createTemporaryDirectory();
  const path = `${directory}/${fileName.replaceAll(URI_SYNTAX_CHARACTERS, '_')}`;
  await writeFile(path, '', 'base64');
  const file = { fileName, mimeType, url: `file://${encodeURI(path)}` };

  return {
    append: (bytes) => appendFile(path, fromByteArray(bytes), 'base64'),
    deliver: (method) => (method === 'save' ? saveFile(file) : shareFile(file)),
  };
}
