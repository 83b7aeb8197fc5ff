export function createSyncEngine() {
  return { start() {}, stop() {} };
}
