import type { PinchableProps } from './pinchable';

/** A browser zooms on a pinch by itself. */
export const Pinchable = ({ children }: PinchableProps) => children;
