import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { BlockPanel } from '../../components/verify/BlockPanel';
import { useHasChipReader } from '../../hooks/useHasChipReader';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useResetStack } from '../../navigation/useResetStack';

/** Says why a link does not lead to Request review. */
export function RequestNoticeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resetStack = useResetStack();
  const hasChipReader = useHasChipReader();
  const block = useVerifyStep('blocked')?.block;
  if (!block) return null;

  return (
    <ScreenLayout
      title={t('verify.review.title')}
      headerButton={{ kind: 'close', onPress: navigation.goBack }}
      footer={
        <>
          <PillButton label={t('common.done')} onPress={navigation.goBack} />
          {block.cause === 'invalid_link' && hasChipReader && (
            <PillButton
              variant="text"
              label={t('verify.blocked.invalid_link.action')}
              onPress={() => resetStack([{ name: 'RequestEntry' }])}
            />
          )}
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
