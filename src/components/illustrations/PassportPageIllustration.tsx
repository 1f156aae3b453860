import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSheet } from './DocumentSheet';
import { IllustrationCanvas } from './IllustrationCanvas';
import { illustrativeValues as values, passportPageSize } from './illustrativeValues';
import { MrzShape } from './MrzShape';
import { PortraitShape } from './PortraitShape';
import { PrintedField } from './PrintedField';
import type { PrintedValue } from './printedValue';

interface PassportPageIllustrationProps {
  width: number;
  highlight?: PrintedValue;
}

export function PassportPageIllustration({
  width,
  highlight,
}: PassportPageIllustrationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IllustrationCanvas width={width} viewBox={passportPageSize}>
      <DocumentSheet size={passportPageSize} title={t('chip.illustration.passport')} />
      <PortraitShape x={16} y={44} width={80} />
      <PrintedField x={112} y={54} label={t('chip.illustration.surname')} value={values.surname} />
      <PrintedField x={112} y={92} label={t('chip.illustration.name')} value={values.givenName} />
      <PrintedField
        x={208}
        y={54}
        label={t('chip.illustration.passportNumber')}
        value={values.documentNumber}
        isHighlighted={highlight === 'documentNumber'}
      />
      <PrintedField
        x={112}
        y={130}
        label={t('chip.illustration.birthDate')}
        value={values.birthDate}
        isHighlighted={highlight === 'birthDate'}
      />
      <PrintedField
        x={208}
        y={130}
        label={t('chip.illustration.expiryDate')}
        value={values.expiryDate}
        isHighlighted={highlight === 'expiryDate'}
      />
      <MrzShape
        lines={values.passportMrzLines}
        y={165}
        sheetWidth={passportPageSize.width}
        isHighlighted={highlight === 'mrz'}
      />
    </IllustrationCanvas>
  );
}
