export function createGeocodeJobKind() {
  return { kind: 'GEOCODE', dependencyAtoms: [], getInputKey: () => null };
}
