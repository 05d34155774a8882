/** Returns a function that calls `callback` at once, and then at most once every `intervalMs`. */
export function createThrottle(callback, intervalMs) {
  let isWaiting = false;
  let isCallPending = false;

  return function requestCall() {
    isCallPending = isWaiting;
    if (isWaiting) return;
    isWaiting = true;
    callback();
    setTimeout(() => {
      isWaiting = false;
      if (isCallPending) requestCall();
    }, intervalMs);
  };
}
