export function createRouteEditor() {
  return {};
}
