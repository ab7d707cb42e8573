import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import type { PlatformServices } from './services/platform-services';

// Babel replaces the expression with the value at build time.
declare const process: { env: { SLATEBOOK_API_URL: string } };

export function registerApp(services: PlatformServices): void {
  const config = { apiUrl: process.env.SLATEBOOK_API_URL.replace(/\/$/, '') };
  AppRegistry.registerComponent(appName, () => () => <App services={services} config={config} />);
}
