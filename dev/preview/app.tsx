import './font-scale';
import './touch-drag';

import { createRoot } from 'react-dom/client';

import { App } from '../../apps/mobile/src/App';
import { browserServices } from './services';

const config = { apiUrl: import.meta.env.VITE_API_URL };

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} config={config} />,
);
