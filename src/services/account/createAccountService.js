export function createAccountService() {
  return { async load() {}, start() {}, stop() {} };
}
