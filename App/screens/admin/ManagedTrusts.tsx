export function ManagedTrusts() {
  return null;
}
