import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { DocumentSheet } from './DocumentSheet';
import { IllustrationCanvas } from './IllustrationCanvas';
import { illustrationPalette as palette } from './illustrationPalette';
import { idCardSize, illustrativeValues } from './illustrativeValues';
import { MrzShape } from './MrzShape';

/** The back of a card, with its machine-readable zone pointed out. */
export function IdCardBackIllustration({ width }: { width: number }): ReactElement {
  return (
    <IllustrationCanvas width={width} viewBox={idCardSize}>
      <DocumentSheet size={idCardSize} />
      <Rect x={26} y={44} width={48} height={38} rx={7} fill={palette.contact} />
      <Path d="M26 57h48M26 69h48M42 44v38M58 44v38" stroke={palette.contactEdge} />
      <Path
        d="M104 30h150M104 50h110M104 70h132M104 90h84"
        stroke={palette.band}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <MrzShape
        lines={illustrativeValues.idCardMrzLines}
        y={119}
        sheetWidth={idCardSize.width}
        isHighlighted
      />
    </IllustrationCanvas>
  );
}
