export function TaskSettings() {
  return null;
}
