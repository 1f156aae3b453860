import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import { ThemedText } from '../common/ThemedText';
import { IdCardBackIllustration } from '../illustrations/IdCardBackIllustration';
import { PassportPageIllustration } from '../illustrations/PassportPageIllustration';

const ILLUSTRATION_WIDTH = 92;

/** Shows which side of the document has the machine-readable zone. */
export function MrzExample({ documentType }: { documentType: KeyDocumentType }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-3">
      {documentType === 'passport' ? (
        <PassportPageIllustration width={ILLUSTRATION_WIDTH} highlight="mrz" />
      ) : (
        <IdCardBackIllustration width={ILLUSTRATION_WIDTH} />
      )}
      <ThemedText variant="caption" color="onBackdropMuted" className="flex-1">
        {t(`chip.mrz.example.${documentType}`)}
      </ThemedText>
    </View>
  );
}
