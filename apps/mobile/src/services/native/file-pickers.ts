import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PickResult } from '../files';

const UNKNOWN_MIME = 'application/octet-stream';

/** react-native-fs takes plain paths, not `file://` URIs. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Both pickers read `content://` URIs on Android, which an upload cannot stream. */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  if (uri.startsWith('file://')) return uri;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying ${fileName} failed: ${copy.copyError}`);
  return copy.localUri;
}

async function describePickedFile(
  sourceUri: string,
  name: string,
  mime?: string | null,
): Promise<PickResult> {
  const uri = await copyToCache(sourceUri, name);
  const { size } = await stat(convertUriToPath(uri));
  return { status: 'picked', file: { uri, name, mime: mime ?? UNKNOWN_MIME, sizeBytes: size } };
}

export async function pickVideo(): Promise<PickResult> {
  // `current` stops iOS from transcoding. The server makes a playback copy when one is needed.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode) throw new Error(`The video picker failed: ${errorMessage ?? errorCode}`);
  const asset = assets?.[0];
  return asset?.uri
    ? describePickedFile(asset.uri, asset.fileName ?? 'video', asset.type)
    : { status: 'cancelled' };
}

export async function pickDocument(): Promise<PickResult> {
  try {
    const [{ uri, name, type }] = await pick();
    return await describePickedFile(uri, name ?? 'contacts', type);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return { status: 'cancelled' };
    throw error;
  }
}
