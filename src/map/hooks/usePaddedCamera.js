import { useEffect, useRef, useState } from 'react';
import { getPositionBelowCenter, resolveTarget } from '../cameraGeometry.js';

const MOVE_DURATION_MS = 450;
const MAX_ANIMATED_ZOOM_CHANGE = 4;

/**
 * Converts a `target` and a `viewport` into cameras for MapView, and MapView's events back.
 * When the viewport changes, the last target stays in view, or the centre if the user has moved.
 */
export function usePaddedCamera({ initialCamera, target, viewport }) {
  const offsetPx = (viewport.bottomPadding - viewport.topPadding) / 2;
  const toMapCamera = (view, durationMs, offset) => ({
    ...view,
    center: getPositionBelowCenter(view, offset),
    durationMs,
  });

  const [initialView] = useState(() => resolveTarget(target ?? {}, initialCamera, viewport));
  const [camera, setCamera] = useState(() => toMapCamera(initialView, 0, offsetPx));
  const viewRef = useRef(initialView);
  const appliedRef = useRef({ target, viewport, hasUserMoved: false });

  useEffect(() => {
    const applied = appliedRef.current;
    if (target === applied.target && viewport === applied.viewport) return;
    const hasUserMoved = applied.hasUserMoved && target === applied.target;
    const view = resolveTarget(hasUserMoved ? {} : (target ?? {}), viewRef.current, viewport);
    const isAnimated = Math.abs(view.zoom - viewRef.current.zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
    viewRef.current = view;
    appliedRef.current = { target, viewport, hasUserMoved };
    setCamera(toMapCamera(view, isAnimated ? MOVE_DURATION_MS : 0, offsetPx));
  }, [target, viewport, offsetPx]);

  /** Returns the event with `center` moved to the middle of the unpadded area. */
  function readCameraEvent(event) {
    const { zoom, bearing } = event;
    const center = getPositionBelowCenter(event, -offsetPx);
    if (event.isUserGesture) appliedRef.current.hasUserMoved = true;
    if (appliedRef.current.hasUserMoved) viewRef.current = { center, zoom, bearing };
    return { ...event, center };
  }

  return { camera, readCameraEvent };
}
