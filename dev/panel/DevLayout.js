import { useState } from 'react';

import DevPanel from './DevPanel.js';
import './panel.css';

const OPEN_MIN_WINDOW_WIDTH = 1200;

/** Puts the dev panel beside the app; collapsed, it is a strip above the app. */
const DevLayout = ({ browserDevice, children }) => {
  const [isOpen, setIsOpen] = useState(window.innerWidth >= OPEN_MIN_WINDOW_WIDTH);
  return (
    <div className="dev-layout" data-open={isOpen}>
      <aside className="dev-panel" aria-label="Dev panel">
        <button className="dev-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          Dev panel · {browserDevice.services.device.name} <span>{isOpen ? 'Hide' : 'Show'}</span>
        </button>
        {isOpen && <DevPanel browserDevice={browserDevice} />}
      </aside>
      <main className="dev-app">{children}</main>
    </div>
  );
};

export default DevLayout;
