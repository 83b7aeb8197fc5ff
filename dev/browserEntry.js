import { registerRootComponent } from 'expo';

import App from '../App.js';
import DevLayout from './panel/DevLayout.js';
import LockScreen from './panel/LockScreen.js';
import { createBrowserDevice } from './standIns/createBrowserDevice.js';
import { createTestHooks } from './standIns/createTestHooks.js';
import './standIns/coveredScreens.css';
import { createSampleTown } from './town/createSampleTown.js';

// ?device=NAME selects a simulated device, ?controls=JSON presets the panel, ?panel=off hides it.
const query = new URLSearchParams(window.location.search);

async function startDevice() {
  const townUrl = process.env.EXPO_PUBLIC_TOWN_URL;
  const browserDevice = createBrowserDevice({
    deviceName: query.get('device') ?? 'Phone',
    town: townUrl ? await (await fetch(townUrl)).json() : createSampleTown(),
    initialControls: JSON.parse(query.get('controls')),
  });
  browserDevice.services.start().then(() => {
    window.stoptrace = createTestHooks(browserDevice);
  });
  return browserDevice;
}

startDevice().then((browserDevice) => {
  const app = (
    <LockScreen browserDevice={browserDevice}>
      <App services={browserDevice.services} />
    </LockScreen>
  );
  registerRootComponent(() =>
    query.get('panel') === 'off' ? app : <DevLayout browserDevice={browserDevice}>{app}</DevLayout>
  );
});
