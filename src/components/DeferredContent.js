import { useIsFirstRender } from '../hooks/useIsFirstRender';

/** Mounts `children` in a background render after the first paint, for content that is off screen. */
export function DeferredContent({ children }) {
  return useIsFirstRender() ? null : children;
}
