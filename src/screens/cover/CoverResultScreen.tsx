import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { LocatorCard } from '../../components/common/LocatorCard';
import { MessagePanel } from '../../components/common/MessagePanel';
import { PillButton } from '../../components/common/PillButton';
import { RowCard } from '../../components/common/RowCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ExportProblemDialog } from '../../components/cover/ExportProblemDialog';
import { useServices } from '../../hooks/useServices';
import { useCoverStore } from '../../hooks/useStores';
import { useResetStack } from '../../navigation/useResetStack';
import { shareExportedCopy } from '../../services/redaction/exportCopy';

/** The share sheet does not report a cancel, so the copy can be shared again or changed from here. */
export function CoverResultScreen(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const resetStack = useResetStack();
  const exported = useCoverStore((state) => state.exported);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  if (!exported) return null;

  const { id, locator } = exported.validation;
  return (
    <ScreenLayout
      title={t('cover.result.title')}
      footer={
        <>
          <PillButton label={t('common.done')} onPress={() => resetStack([], 'Home')} />
          <PillButton
            variant="text"
            label={t('common.viewInValidations')}
            onPress={() =>
              resetStack([{ name: 'ValidationDetail', params: { id } }], 'Validations')
            }
          />
        </>
      }
    >
      <MessagePanel
        icon="success-mark"
        title={t('cover.result.heading')}
        body={t('cover.result.body')}
      >
        <LocatorCard locator={locator} hint={t('cover.result.locatorHint')} />
        <RowCard>
          <ListRow
            title={t('cover.result.shareAgain')}
            leading={<Icon name="share-variant" />}
            onPress={() =>
              shareExportedCopy(services, exported).catch(() => setHasShareFailed(true))
            }
          />
          <ListRow
            title={t('cover.result.edit')}
            leading={<Icon name="pencil-outline" />}
            onPress={() => resetStack([{ name: 'CoverEditor' }])}
          />
        </RowCard>
      </MessagePanel>
      {hasShareFailed && (
        <ExportProblemDialog stage="share" onDismiss={() => setHasShareFailed(false)} />
      )}
    </ScreenLayout>
  );
}
