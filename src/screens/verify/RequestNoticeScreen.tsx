import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { BlockPanel } from '../../components/verify/BlockPanel';
import { useHasChipReader } from '../../hooks/useHasChipReader';
import { useVerifyStore } from '../../hooks/useStores';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useResetStack } from '../../navigation/useResetStack';

/** Says why a link does not lead to Request review. */
export function RequestNoticeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resetStack = useResetStack();
  const hasChipReader = useHasChipReader();
  const openLink = useVerifyStore((state) => state.openLink);
  const flow = useVerifyStep('blocked');
  if (!flow) return null;

  const { block, link } = flow;
  const canRetry = block.cause === 'clock_behind' || block.cause === 'log_unavailable';
  const canUseOtherLink = block.cause === 'invalid_link' && hasChipReader;
  return (
    <ScreenLayout
      title={t('verify.review.title')}
      headerButton={{ kind: 'close', onPress: navigation.goBack }}
      footer={
        <>
          {canRetry && <PillButton label={t('common.tryAgain')} onPress={() => openLink(link)} />}
          {canUseOtherLink && (
            <PillButton
              label={t('verify.blocked.invalid_link.action')}
              onPress={() => resetStack([{ name: 'RequestEntry' }])}
            />
          )}
          <PillButton
            variant={canRetry || canUseOtherLink ? 'text' : 'solid'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
          {block.cause === 'already_answered' && (
            <PillButton
              variant="text"
              label={t('common.viewInValidations')}
              onPress={() =>
                resetStack(
                  [{ name: 'ValidationDetail', params: { id: block.row.id } }],
                  'Validations',
                )
              }
            />
          )}
        </>
      }
    >
      <BlockPanel block={block} />
    </ScreenLayout>
  );
}
