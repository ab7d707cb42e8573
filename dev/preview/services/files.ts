import axios from 'axios';

import type { FileService, PickResult } from '../../../apps/mobile/src/services/files';

const pickedFiles = new Map<string, File>();

function pickFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files![0]!;
      const uri = crypto.randomUUID();
      pickedFiles.set(uri, file);
      resolve({
        status: 'picked',
        file: {
          uri,
          name: file.name,
          mime: file.type || 'application/octet-stream',
          sizeBytes: file.size,
        },
      });
    };
    input.click();
  });
}

export const files: FileService = {
  pickVideo: async () =>
    localStorage.getItem('preview:library') === 'denied'
      ? { status: 'denied' }
      : pickFile('video/*'),
  pickDocument: () => pickFile(''),
  async upload({ file, url, method, headers, signal, onProgress }) {
    const response = await axios.request<string>({
      url,
      method,
      signal,
      data: pickedFiles.get(file.uri),
      headers: { 'Content-Type': file.mime, ...headers },
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.loaded),
    });
    return { status: response.status, body: response.data };
  },
};
