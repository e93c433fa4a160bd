export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}
