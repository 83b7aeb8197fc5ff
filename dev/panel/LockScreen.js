import { useEffect, useState, useSyncExternalStore } from 'react';

import './lockScreen.css';
import { createTimeFormatters } from '../../core/text/formatTime.js';

const TICK_INTERVAL_MS = 500;

function useClockText({ clock, device }) {
  const [time, setTime] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  const { formatShortTime } = createTimeFormatters(device.uses24HourClock);
  return formatShortTime(time, device.getTimeZone(time).utcOffsetMinutes);
}

const NotificationList = ({ services, onUnlock }) => {
  const { state, pressAddStop } = services.notifications;
  const { shown } = useSyncExternalStore(state.subscribe, state.getValue);
  return (
    <section className="dev-lock-screen" aria-label="Lock screen">
      <time>{useClockText(services)}</time>
      {Object.entries(shown).map(([kind, { title, body }]) => (
        <article key={kind} aria-label={title} data-kind={kind}>
          <small>Stoptrace</small>
          <strong>{title}</strong>
          {body}
          {kind === 'STATUS' && <button onClick={pressAddStop}>Add stop</button>}
        </article>
      ))}
      <button onClick={onUnlock}>Unlock</button>
    </section>
  );
};

/** Covers the app with the device's notifications while the `isLocked` control is set. */
const LockScreen = ({ browserDevice: { services, controls, setControls }, children }) => {
  const { isLocked } = useSyncExternalStore(controls.subscribe, controls.getValue);
  return (
    <div className="dev-screen">
      <div className="dev-screen" inert={isLocked}>
        {children}
      </div>
      {isLocked && (
        <NotificationList services={services} onUnlock={() => setControls({ isLocked: false })} />
      )}
    </div>
  );
};

export default LockScreen;
