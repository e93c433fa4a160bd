export function BuddyScreen() {
  return null;
}
