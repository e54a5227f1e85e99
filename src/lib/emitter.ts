export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => unknown>();

  return {
    /** Returns the function that removes listener. */
    addListener(listener: (value: Value) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns each listener's result. */
    emitValue: (value: Value) => [...listeners].map((listener) => listener(value)),
  };
}
