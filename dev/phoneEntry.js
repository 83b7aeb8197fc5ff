import Constants from 'expo-constants';

import { getEmulatorOptions, getPortsByWebPort } from './ports.js';
import App from '../App.js';
import { startDeviceApp } from '../src/adapters/startDeviceApp.js';

// The emulators run on the computer that serves this bundle.
const [host, port] = Constants.expoConfig.hostUri.split(':');
startDeviceApp(App, getEmulatorOptions(host, getPortsByWebPort(port)));
