import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` in a low-priority render that starts after the next frame and the timers that are
 * then due. The render of `useDeferredValue` starts at once, and delays both.
 */
export function useValueAfterFrame<Value extends object>(value: Value): Value {
  const [deferredValue, setDeferredValue] = useState(value);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDeferredValue(value)));
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [value]);
  return deferredValue;
}
