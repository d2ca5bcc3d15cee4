export function CallLayer() {
  return null;
}
