import { useEffect, useRef, type ReactElement } from 'react';
import type { FakeEdgeLight } from '../fakes/FakeEdgeLight';

/** The alpha of the Android overlay window. */
const PEAK_OPACITY = 0.7;

/** Plays each glow over its positioned parent. */
export function GlowOverlay({ edgeLight }: { edgeLight: FakeEdgeLight }): ReactElement {
  const overlayRef = useRef<HTMLDivElement>(null);
  useEffect(
    () =>
      edgeLight.subscribe(({ color, depthDp, fadeInMs, holdMs, fadeOutMs }) => {
        const durationMs = fadeInMs + holdMs + fadeOutMs;
        const shadow = `inset 0 0 ${depthDp * 0.75}px ${depthDp * 0.35}px ${color}`;
        overlayRef.current?.animate(
          {
            boxShadow: [shadow, shadow],
            opacity: [0, PEAK_OPACITY, PEAK_OPACITY, 0],
            offset: [0, fadeInMs / durationMs, (fadeInMs + holdMs) / durationMs, 1],
          },
          durationMs,
        );
      }),
    [edgeLight],
  );
  return <div ref={overlayRef} className="glow" />;
}
