export function createFakeAuth() {
  return {};
}
