/** Wraps the async function `task` so that each call starts after the previous one has settled. */
export function serializeCalls(task) {
  let previousCall = Promise.resolve();
  return (...args) => {
    const runTask = () => task(...args);
    previousCall = previousCall.then(runTask, runTask);
    return previousCall;
  };
}
