import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerificationRequest } from '../../services/request/verificationRequest';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

/**
 * The host is never shortened: its end is the part that identifies the business. The unverified
 * name is, so that it cannot push the host off the screen.
 */
export function BusinessCard({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-1.5 p-4 pt-5">
      <IconTile icon="storefront-outline" size={68} />
      <ThemedText
        role="heading"
        variant="title"
        numberOfLines={3}
        className="mt-1.5 max-w-full text-center"
      >
        {request.businessName}
      </ThemedText>
      <ThemedText variant="caption" className="text-center">
        {t('verify.review.hostNote')}
      </ThemedText>
      <View className="mt-1 w-full flex-row items-center justify-center gap-1.5 rounded-xl bg-inset px-3 py-2.5">
        <Icon name="lock" size={16} color="heading" />
        <ThemedText variant="rowTitle" className="min-w-0 shrink">
          {request.callbackHost}
        </ThemedText>
      </View>
    </Card>
  );
}
