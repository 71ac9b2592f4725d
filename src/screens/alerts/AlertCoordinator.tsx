export function AlertCoordinator(): null {
  return null;
}
