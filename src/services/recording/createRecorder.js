export function createRecorder() {
  return { async recover() {}, async receiveFixes() {} };
}
