export function SessionCompleteScreen() {
  return null;
}
