import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocumentValues } from '../../hooks/chip/useDocumentValues';
import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { ThemedText } from '../common/ThemedText';

/** Every value that a business can decode from DG1. */
export function Dg1Values({ document }: { document: InspectedDocument }): ReactElement {
  const { t } = useTranslation();
  const { mrz } = document;
  // DG11 is never sent, so its longer name and full birth year are left out.
  const values = useDocumentValues({ ...document, additionalDetails: {} });
  const rows = [
    ['name', values.name],
    ['sex', t(`verify.consent.dg1.sexes.${mrz.sex}`)],
    ['nationality', values.nationality],
    ['birthDate', values.birthDate],
    ['document', values.heading],
    ['documentNumber', values.documentNumber],
    ['expiryDate', values.expiryDate],
    ['optionalData', mrz.optionalData.join(' · ').replace(/<+/g, ' ')],
  ] as const;

  return (
    <View className="gap-1 rounded-xl bg-inset p-3">
      {rows
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View key={field} className="flex-row flex-wrap justify-between gap-x-3">
            <ThemedText variant="caption">{t(`verify.consent.dg1.${field}`)}</ThemedText>
            <ThemedText variant="label" color="body" className="max-w-full">
              {value}
            </ThemedText>
          </View>
        ))}
    </View>
  );
}
