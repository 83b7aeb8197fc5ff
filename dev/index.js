// The development entry point: stand-ins in a browser, the real adapters on a phone.
if (process.env.EXPO_OS === 'web') require('./browserEntry.js');
else require('./phoneEntry.js');
