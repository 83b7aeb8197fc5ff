export function createTimetableLink() {
  return { async load() {}, start() {}, stop() {} };
}
