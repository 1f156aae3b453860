import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect, Text } from 'react-native-svg';

import { DocumentSheet } from './DocumentSheet';
import { HighlightBox } from './HighlightBox';
import { IllustrationCanvas } from './IllustrationCanvas';
import { illustrationPalette as palette } from './illustrationPalette';
import { idCardSize, illustrativeValues as values } from './illustrativeValues';
import { PortraitShape } from './PortraitShape';
import { PrintedField } from './PrintedField';
import type { PrintedValue } from './printedValue';

interface IdCardIllustrationProps {
  width: number;
  highlight?: PrintedValue;
  /** Blacks out the birth date and both numbers, as on a covered copy. */
  isCovered?: boolean;
}

export function IdCardIllustration({
  width,
  highlight,
  isCovered = false,
}: IdCardIllustrationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IllustrationCanvas width={width} viewBox={idCardSize}>
      <DocumentSheet size={idCardSize} title={t('chip.illustration.idCard')} />
      <PortraitShape x={16} y={48} width={86} />
      <PrintedField x={116} y={55} label={t('chip.illustration.surname')} value={values.surname} />
      <PrintedField x={116} y={87} label={t('chip.illustration.name')} value={values.givenName} />
      <PrintedField
        x={116}
        y={119}
        label={t('chip.illustration.birthDate')}
        value={values.birthDate}
        isHighlighted={highlight === 'birthDate'}
        isCovered={isCovered}
      />
      <PrintedField
        x={208}
        y={119}
        label={t('chip.illustration.expiryDate')}
        value={values.expiryDate}
        isHighlighted={highlight === 'expiryDate'}
      />
      <PrintedField
        x={116}
        y={151}
        label={t('chip.illustration.supportNumber')}
        value={values.documentNumber}
        isHighlighted={highlight === 'documentNumber'}
        isCovered={isCovered}
      />
      {highlight === 'can' && <HighlightBox x={216} y={149} width={74} height={28} />}
      {isCovered ? (
        <Rect x={222} y={155} width={62} height={16} fill={palette.cover} />
      ) : (
        <Text
          x={253}
          y={168}
          textAnchor="middle"
          fontFamily="Inter-Bold"
          fontSize={14}
          fill={palette.value}
        >
          {values.can}
        </Text>
      )}
    </IllustrationCanvas>
  );
}
