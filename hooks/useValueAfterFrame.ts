import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` in a low-priority render that starts after the next frame. The render of
 * `useDeferredValue` starts at once, and delays that frame.
 */
export function useValueAfterFrame<Value extends object>(value: Value): Value {
  const [deferredValue, setDeferredValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return deferredValue;
}
