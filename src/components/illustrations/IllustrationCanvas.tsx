import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

export interface ViewBoxSize {
  width: number;
  height: number;
}

interface IllustrationCanvasProps {
  width: number;
  viewBox: ViewBoxSize;
  children: ReactNode;
}

/** Hidden from screen readers: the text beside a drawing always says what it shows. */
export function IllustrationCanvas({
  width,
  viewBox,
  children,
}: IllustrationCanvasProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * viewBox.height) / viewBox.width}
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
