import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import { Card } from '../common/Card';
import { IdCardIllustration } from '../illustrations/IdCardIllustration';
import { PassportPageIllustration } from '../illustrations/PassportPageIllustration';
import type { PrintedValue } from '../illustrations/printedValue';

const MAX_WIDTH = 340;

interface KeyIllustrationProps {
  documentType: KeyDocumentType;
  highlight: PrintedValue;
}

/** Shrinks with the window's height, and further above three fields, so that they stay in view. */
export function KeyIllustration({ documentType, highlight }: KeyIllustrationProps): ReactElement {
  const [cardSize, onLayout] = useMeasuredSize();
  const windowHeight = useWindowDimensions().height;
  const heightShare = highlight === 'can' ? 0.35 : 0.27;
  const width = Math.min(
    MAX_WIDTH,
    (cardSize.width || MAX_WIDTH) * 0.85,
    windowHeight * heightShare,
  );
  const Illustration = documentType === 'passport' ? PassportPageIllustration : IdCardIllustration;
  return (
    <Card className="items-center py-3" onLayout={onLayout}>
      <Illustration width={width} highlight={highlight} />
    </Card>
  );
}
