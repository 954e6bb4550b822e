import { useState } from 'react';

const PAGE = 50;

/** How many rows a list asks for, growing as she scrolls to its end. */
export function usePaging() {
  const [count, setCount] = useState(PAGE);
  return {
    count,
    moreAfter: (shown: readonly unknown[]) => () => shown.length >= count && setCount(count + PAGE),
  };
}
