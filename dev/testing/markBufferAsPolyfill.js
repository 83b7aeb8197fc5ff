// A phone has no native Buffer. With Node's, @exodus/bytes would also take Expo's UTF-8-only
// TextDecoder for Node's. The `buffer` polyfill's flag makes it run the code that a phone runs.
globalThis.Buffer = new Proxy(Buffer, {
  get: (target, key) => key === 'TYPED_ARRAY_SUPPORT' || target[key],
});
