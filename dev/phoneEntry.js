import Constants from 'expo-constants';

import { BASE_PORT, getEmulatorOptions, getPorts } from './ports.js';
import { startDeviceApp } from '../src/adapters/startDeviceApp.js';

// The emulators run on the computer that serves this bundle.
const [host, port] = Constants.expoConfig.hostUri.split(':');
startDeviceApp(getEmulatorOptions(host, getPorts(port - BASE_PORT)));
