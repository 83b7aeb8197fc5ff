import { createStore } from 'jotai/vanilla';

import { createAccountService } from './account/createAccountService.js';
import { createBackupService } from './backup/createBackupService.js';
import { createSettingsService } from './createSettingsService.js';
import { createSnackbar } from './createSnackbar.js';
import { createEditHistory } from './editing/createEditHistory.js';
import { createRouteEditor } from './editing/createRouteEditor.js';
import { createExporter } from './files/createExporter.js';
import { createImporter } from './files/createImporter.js';
import { createJobQueue } from './jobs/createJobQueue.js';
import { createNetworkService } from './network/createNetworkService.js';
import { createRecorder } from './recording/createRecorder.js';
import { createRecordingNotifier } from './recording/createRecordingNotifier.js';
import { createGeocodeJobKind } from './roads/createGeocodeJobKind.js';
import { createSnapJobKind } from './roads/createSnapJobKind.js';
import { createSuggestionLookup } from './roads/createSuggestionLookup.js';
import { createDatabase } from './routes/createDatabase.js';
import { createRecordService } from './routes/createRecordService.js';
import { createRouteRefresher } from './routes/createRouteRefresher.js';
import { createRouteService } from './routes/createRouteService.js';
import { migrateFeedDetails } from './routes/migrateFeedDetails.js';
import { createSyncEngine } from './sync/createSyncEngine.js';
import { createTimetableLink } from './timetable/createTimetableLink.js';
import { createUploadJobKind } from './timetable/createUploadJobKind.js';
import { isForegroundAtom, isOnlineAtom, launchAtom } from '../state/atoms.js';
import { openStorage } from '../storage/formatVersion.js';

/** Wires one device's services to its `adapters`, which docs/architecture.md lists. */
export function createServices(adapters) {
  const store = createStore();
  // Each factory destructures the adapters and the services created before it.
  const services = { ...adapters, store, start, stop };
  services.snackbar = createSnackbar(services);
  services.settings = createSettingsService(services);
  services.database = createDatabase(services);
  services.records = createRecordService(services);
  services.routes = createRouteService(services);
  services.routeRefresher = createRouteRefresher(services);
  services.history = createEditHistory(services);
  services.transitNetwork = createNetworkService(services);
  services.recorder = createRecorder(services);
  services.editor = createRouteEditor(services);
  services.suggestionLookup = createSuggestionLookup(services);
  services.exporter = createExporter(services);
  services.importer = createImporter(services);
  services.backup = createBackupService(services);
  services.sync = createSyncEngine(services);
  services.account = createAccountService(services);
  services.timetable = createTimetableLink(services);
  const jobKinds = [createGeocodeJobKind, createSnapJobKind, createUploadJobKind].map(
    (createJobKind) => createJobKind(services)
  );
  services.jobs = createJobQueue({ ...services, jobKinds });

  const { settings, database, recorder, sync, account, timetable, jobs } = services;
  const backgroundServices = [
    createRecordingNotifier(services),
    services.routeRefresher,
    services.transitNetwork,
    account,
    timetable,
    sync,
    jobs,
  ];
  const unsubscribers = [
    adapters.network.subscribe((isOnline) => store.set(isOnlineAtom, isOnline)),
    adapters.appState.subscribe((isForeground) => store.set(isForegroundAtom, isForeground)),
  ];

  async function loadDeviceState() {
    const { isFirstLaunch } = await openStorage(adapters.keyValueStore);
    await Promise.all([settings.load(), account.load({ isFirstLaunch }), timetable.load()]);
  }

  /** Loads stored data and starts background work, without waiting for the network. */
  async function start() {
    try {
      const [, allKeys] = await Promise.all([
        loadDeviceState(),
        adapters.keyValueStore.getAllKeys(),
      ]);
      await database.load(allKeys, () => store.set(launchAtom, { status: 'READY', error: null }));
      await recorder.recover();
      await migrateFeedDetails(services);
      for (const service of backgroundServices) await service.start();
    } catch (error) {
      store.set(launchAtom, { status: 'FAILED', error });
    }
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    backgroundServices.forEach((service) => service.stop());
  }

  return services;
}
