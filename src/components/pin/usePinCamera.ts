import { useState } from 'react';
import type { Camera, Viewport } from '../../domain/geo';
import { applyReportedCamera } from '../../domain/pinCamera';

/** Tracks the camera of a pin map, which follows `startCamera` until the user moves it. */
export function usePinCamera(startCamera: Camera) {
  const [targetCamera, setTargetCamera] = useState(startCamera);
  const [camera, setCamera] = useState(startCamera);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const [isMoving, setIsMoving] = useState(false);

  // A first drag sets `hasUserMoved` only when it ends.
  if (!hasUserMoved && !isMoving && targetCamera !== startCamera) {
    setTargetCamera(startCamera);
    setCamera(startCamera);
  }

  const moveCamera = (target: Camera) => {
    setHasUserMoved(true);
    setTargetCamera(target);
    setCamera(target);
  };

  const handleViewportChange = (viewport: Viewport, isFromGesture: boolean) => {
    setHasUserMoved(hasMoved => hasMoved || isFromGesture);
    setCamera(current => applyReportedCamera(current, viewport));
  };

  return {
    /** Out of date while `isMoving`. */
    camera,
    targetCamera,
    isMoving,
    moveCamera,
    handleViewportChange,
    handleMovingChange: setIsMoving,
  };
}
