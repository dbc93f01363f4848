import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {GeoPoint} from '../utils/greatCircle';
import type {MapCamera, ScreenPoint} from '../utils/mapProjection';

export interface MapPolyline {
  id: string;
  points: GeoPoint[];
  color: string;
  width: number;
  onPress?: () => void;
}

export interface MapMarker {
  /** A native marker is a bitmap of `content`, so the id must change when the content does. */
  id: string;
  point: GeoPoint;
  content: ReactNode;
  /** The position in `content` that lies on `point`, from 0 to 1. Defaults to the centre. */
  anchor?: ScreenPoint;
  /** Clockwise from north; such a marker turns with the map. */
  rotationDeg?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  onDragStart?: () => void;
  /** Makes the marker draggable; called during the drag and at its end. */
  onDrag?: (point: GeoPoint) => void;
}

/** The view fills its parent. Later polylines and markers are drawn above earlier ones. */
export interface MapViewProps {
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  polylines: MapPolyline[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** The height of the content that covers the bottom edge; the attribution stays above it. */
  attributionInset: number;
  /** The width of the content that covers the left edge. */
  attributionLeftInset?: number;
  onPress?: (point: GeoPoint) => void;
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void;
  onTilesLoaded: () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The UTC fields hold the wall-clock time, here and in `onChange`. */
  value: Date;
  language: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface GradientProps {
  colors: string[];
  direction: 'down' | 'right';
  style: StyleProp<ViewStyle>;
}
