export const systemClock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
