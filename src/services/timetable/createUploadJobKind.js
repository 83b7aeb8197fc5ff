export function createUploadJobKind() {
  return { kind: 'UPLOAD', dependencyAtoms: [], getInputKey: () => null };
}
