export function createExporter() {
  return {};
}
