import type { LinkService } from '../../../apps/mobile/src/services/links';
import type { SharingService } from '../../../apps/mobile/src/services/sharing';

/** Logs what a phone would hand to another app. End-to-end tests read these lines. */
async function logHandoff(value: string): Promise<void> {
  console.info('handoff', value);
}

export const links: LinkService = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe(listener) {
    const channel = new BroadcastChannel('links');
    channel.onmessage = (event) => listener(event.data);
    return () => channel.close();
  },
  openUrl: logHandoff,
  openSmsComposer: (phone, body) => logHandoff(`sms:${phone}?body=${encodeURIComponent(body)}`),
  openAppSettings: () => logHandoff('app-settings:'),
};

export const sharing: SharingService = {
  copyText: (text) => void navigator.clipboard.writeText(text),
  shareText: logHandoff,
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
