import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useRemainingTime } from '../../hooks/verify/useRemainingTime';
import type { VerificationRequest } from '../../services/request/verificationRequest';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

const MAX_COUNTDOWN_MINUTE_COUNT = 90;
/** Reading a chip takes about this long, with its key. */
const WARNING_MINUTE_COUNT = 2;

export function ExpiryNote({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const secondCount = Math.max(0, Math.ceil(useRemainingTime(request) / 1000));
  const minuteCount = Math.floor(secondCount / 60);
  const color = minuteCount < WARNING_MINUTE_COUNT ? 'warning' : 'secondary';

  function formatExpiry(): string {
    if (minuteCount === 0) return t('verify.review.expiresIn.second', { count: secondCount });
    if (minuteCount <= MAX_COUNTDOWN_MINUTE_COUNT) {
      return t('verify.review.expiresIn.minute', { count: minuteCount });
    }
    const date = formatDate(new Date(request.expiresAt), 'shortAndTime');
    return t('verify.review.expiresIn.date', { date });
  }

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="clock-outline" size={16} color={color} />
      <ThemedText variant="caption" color={color} className="shrink">
        {formatExpiry()}
      </ThemedText>
    </View>
  );
}
