export function createSnapJobKind() {
  return { kind: 'SNAP', dependencyAtoms: [], getInputKey: () => null };
}
