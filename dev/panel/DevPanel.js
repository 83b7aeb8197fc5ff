import { useSyncExternalStore } from 'react';

import BusStatus from './BusStatus.js';
import GpxRidePicker from './GpxRidePicker.js';
import PanelSelect from './PanelSelect.js';
import SampleSurveyButton from './SampleSurveyButton.js';
import { TEST_LOGINS } from '../accounts/testLogins.js';
import { getPortsByWebPort } from '../ports.js';

const SPEED_UPS = [1, 2, 5, 10, 30, 60];
const PERMISSION_LABELS = {
  ALWAYS: 'Always',
  WHILE_IN_USE: 'While in use',
  APPROXIMATE: 'Approximate only',
  DENIED: 'Denied',
  SERVICE_OFF: 'Location switched off',
};
const SWITCH_LABELS = {
  isReversed: 'Drive the line backwards',
  isHalted: 'Halt the bus',
  isGpsCut: 'Cut GPS',
  isOffline: 'Go offline',
  isStorageFull: 'Fill the storage',
  isLocked: 'Lock the phone',
};

const DevPanel = ({ browserDevice }) => {
  const { bus, controls, setControls, services, town } = browserDevice;
  const values = useSyncExternalStore(controls.subscribe, controls.getValue);
  const { hostname, port } = window.location;
  const otherDeviceName = services.device.name === 'Phone' ? 'Tablet' : 'Phone';
  const openOtherDevice = () =>
    window.open(`/?device=${otherDeviceName}`, otherDeviceName, 'noopener,width=1024,height=768');

  return (
    <div className="dev-controls">
      <PanelSelect
        label="Bus line"
        options={town.lines.map(({ properties }, lineIndex) => [lineIndex, properties.name])}
        value={values.lineIndex}
        onChange={(lineIndex) => setControls({ lineIndex, gpxRide: null })}
      />
      <BusStatus bus={bus} />
      <GpxRidePicker ride={values.gpxRide} onChange={(gpxRide) => setControls({ gpxRide })} />
      <PanelSelect
        label="Speed-up while recording"
        options={SPEED_UPS.map((speedUp) => [speedUp, `${speedUp}×`])}
        value={values.speedUp}
        onChange={(speedUp) => setControls({ speedUp })}
      />
      <PanelSelect
        label="Location permission"
        options={Object.entries(PERMISSION_LABELS)}
        value={values.permission}
        onChange={(permission) => setControls({ permission })}
      />
      <div>
        {Object.entries(SWITCH_LABELS).map(([controlName, label]) => (
          <label key={controlName} className="dev-checkbox">
            <input
              type="checkbox"
              checked={values[controlName]}
              onChange={({ target }) => setControls({ [controlName]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <SampleSurveyButton services={services} town={town} />
      <button onClick={() => window.location.reload()}>Kill and relaunch the app</button>
      <button onClick={openOtherDevice}>Open a second device</button>
      <a
        href={`http://${hostname}:${getPortsByWebPort(port).scheduler}`}
        target="_blank"
        rel="noreferrer">
        Scheduling stand-in
      </a>
      <dl>
        <dt>Test logins</dt>
        {TEST_LOGINS.map(({ email, password }) => (
          <dd key={email}>
            <code>{email}</code> <code>{password}</code>
          </dd>
        ))}
      </dl>
    </div>
  );
};

export default DevPanel;
