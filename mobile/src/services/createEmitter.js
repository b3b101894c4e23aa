export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Calls every listener with `value` and returns their results. */
    emit: value => [...listeners].map(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

/** An emitter that holds the last value emitted without a listener for the next subscriber. */
export function createBufferedEmitter() {
  const emitter = createEmitter();
  let bufferedValues = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return unsubscribe;
    },
    emit(value) {
      bufferedValues = emitter.hasListeners() ? [] : [value];
      emitter.emit(value);
    },
  };
}
