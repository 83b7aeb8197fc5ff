export const PROJECT_ID = 'demo-stoptrace';
export const LOOPBACK_HOST = '127.0.0.1';
const BASE_PORT = 8081;

const SERVER_NAMES = [
  'web',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'scheduler',
];

/** Returns each local server's port. Set STOPTRACE_PORT_OFFSET to run several sets side by side. */
export function getPorts(portOffset = Number(process.env.STOPTRACE_PORT_OFFSET ?? 0)) {
  return Object.fromEntries(
    SERVER_NAMES.map((serverName, index) => [serverName, BASE_PORT + portOffset + index])
  );
}

/** Returns the ports of the set whose web server listens on `webPort`. */
export const getPortsByWebPort = (webPort) => getPorts(webPort - BASE_PORT);

export const getLocalUrl = (serverName) => `http://${LOOPBACK_HOST}:${getPorts()[serverName]}`;

/** Returns the createBackend options that address the emulators on `host`. */
export function getEmulatorOptions(host = LOOPBACK_HOST, ports = getPorts()) {
  return {
    firebaseConfig: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    emulatorHosts: { auth: `${host}:${ports.auth}`, firestore: `${host}:${ports.firestore}` },
  };
}
