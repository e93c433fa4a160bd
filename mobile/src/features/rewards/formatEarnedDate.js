/** Returns a date such as "Mar 10, 2027". */
export function formatEarnedDate(timestampMs) {
  return new Date(timestampMs).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}
