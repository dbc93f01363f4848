import {useState} from 'react';
import type {MapCamera} from '../../utils/mapProjection';

/** Returns the camera that a map shows, which gestures move away from `requestedCamera`, and its `onCameraChange`. */
export function useVisibleCamera(
  requestedCamera: MapCamera,
): [MapCamera, (camera: MapCamera) => void] {
  const [movement, setMovement] = useState<{
    origin: MapCamera;
    camera: MapCamera;
  }>();
  return [
    movement?.origin === requestedCamera ? movement.camera : requestedCamera,
    camera => setMovement({origin: requestedCamera, camera}),
  ];
}
