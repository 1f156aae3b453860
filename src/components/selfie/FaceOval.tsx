import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePalette } from '../../hooks/usePalette';
import type { Size } from '../../services/imaging/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ASPECT_RATIO = 0.765;
const RING_WIDTH = 6;
const PREVIEW_INSET = 15;

interface FaceOvalProps {
  /** How much of the ring is filled, 0 to 1. */
  fraction: number;
  label: string;
  /** The camera preview, which fills the oval's bounding box. */
  children: ReactNode;
}

/** An ellipse `inset` from the edges of `size`, drawn clockwise from its top. */
function createEllipsePath({ width, height }: Size, inset: number): string {
  const radii = `${width / 2 - inset} ${height / 2 - inset}`;
  const top = `${width / 2} ${inset}`;
  return `M${top}A${radii} 0 0 1 ${width / 2} ${height - inset}A${radii} 0 0 1 ${top}z`;
}

/** Ramanujan's first approximation. */
function getEllipsePerimeter({ width, height }: Size, inset: number): number {
  const radiusX = width / 2 - inset;
  const radiusY = height / 2 - inset;
  const root = Math.sqrt((3 * radiusX + radiusY) * (radiusX + 3 * radiusY));
  return Math.PI * (3 * (radiusX + radiusY) - root);
}

/** The corners are painted over, because a native camera view cannot be clipped to an ellipse. */
function MaskAndRing({ size, fraction }: { size: Size; fraction: number }): ReactElement {
  const palette = usePalette();
  const ringPath = createEllipsePath(size, RING_WIDTH / 2);
  const perimeter = getEllipsePerimeter(size, RING_WIDTH / 2);
  const drawnFraction = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: perimeter * (1 - drawnFraction.get()),
    strokeOpacity: drawnFraction.get() > 0 ? 1 : 0,
  }));

  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: 350 }));
  }, [drawnFraction, fraction]);

  return (
    <Svg width={size.width} height={size.height}>
      <Path
        d={`M0 0H${size.width}V${size.height}H0z${createEllipsePath(size, PREVIEW_INSET)}`}
        fillRule="evenodd"
        fill={palette.backdrop}
      />
      <Path d={ringPath} fill="none" stroke={palette.backdropControl} strokeWidth={RING_WIDTH} />
      <AnimatedPath
        animatedProps={ringProps}
        d={ringPath}
        fill="none"
        stroke={palette.backdropAccent}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[perimeter, perimeter]}
      />
    </Svg>
  );
}

/** The preview in an oval with a progress ring, as large as fits the height that is left. */
export function FaceOval({ fraction, label, children }: FaceOvalProps): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  const width = Math.floor(Math.min(area.width, area.height * ASPECT_RATIO));
  const size = { width, height: Math.floor(width / ASPECT_RATIO) };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="max-h-[420px] min-h-[180px] grow-[100] items-center justify-center"
      onLayout={onLayout}
    >
      <View className="absolute" style={size}>
        <View className="absolute" style={{ inset: PREVIEW_INSET }}>
          {children}
        </View>
        <View className="absolute inset-0">
          {width > 0 && <MaskAndRing size={size} fraction={fraction} />}
        </View>
      </View>
    </View>
  );
}
