import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';

import { IllustrationCanvas } from './IllustrationCanvas';
import { illustrationPalette as palette } from './illustrationPalette';

const coverSize = { width: 140, height: 196 };

export function PassportCoverIllustration({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <IllustrationCanvas width={width} viewBox={coverSize}>
      <Rect {...coverSize} rx={10} fill={palette.passportCover} />
      <Path d="M10 0v196A10 10 0 0 1 0 186V10A10 10 0 0 1 10 0z" fill={palette.passportSpine} />
      <Text
        x={74}
        y={36}
        textAnchor="middle"
        fontFamily="Inter-Bold"
        fontSize={14}
        fill={palette.contact}
      >
        {t('chip.illustration.passport')}
      </Text>
      <G fill="none" stroke={palette.contact} strokeWidth={2}>
        <Circle cx={74} cy={94} r={30} />
        <Ellipse cx={74} cy={94} rx={13} ry={30} />
        <Path d="M44 94h60M49 78h50M49 110h50" />
        <Rect x={58} y={152} width={32} height={20} rx={2} />
        <Circle cx={74} cy={162} r={5} />
        <Path d="M58 162h11M79 162h11" />
      </G>
    </IllustrationCanvas>
  );
}
