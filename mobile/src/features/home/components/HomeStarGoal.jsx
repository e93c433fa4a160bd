export function HomeStarGoal() {
  return null;
}
