/** Returns `enqueueTask(task)`, which runs async tasks one at a time and returns each one's result. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    // A task runs after the previous one settles, whether that fulfilled or rejected.
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
