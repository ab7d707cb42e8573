import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { FakeControls } from './FakeControls';
import { SignInHelp } from './SignInHelp';

const DEVICE_SIZES = {
  'Small phone': { width: 320, height: 640 },
  Phone: { width: 390, height: 844 },
  Tablet: { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1180, height: 820 },
};

function Preview() {
  const [size, setSize] = useState(DEVICE_SIZES.Phone);
  return (
    <>
      <aside className="card" aria-label="Developer panel">
        <section>
          <h2>Device</h2>
          {Object.entries(DEVICE_SIZES).map(([name, option]) => (
            <button key={name} aria-pressed={option === size} onClick={() => setSize(option)}>
              {name}
            </button>
          ))}
        </section>
        <SignInHelp />
        <FakeControls />
      </aside>
      <iframe title="Slatebook" src={`app.html${location.search}`} {...size} />
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
