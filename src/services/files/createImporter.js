export function createImporter() {
  return {};
}
