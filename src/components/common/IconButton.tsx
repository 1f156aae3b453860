import type { ReactElement } from 'react';

import type { ColorName } from '../../config/palette';
import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={{
        borderRadius: 24,
        backgroundColor: background && palette[background],
        opacity: isDisabled ? 0.4 : 1,
      }}
      className="h-12 w-12 items-center justify-center"
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
