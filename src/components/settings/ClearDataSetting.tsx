import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ClearDataDialog } from './ClearDataDialog';

export function ClearDataSetting(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'idle' | 'confirming' | 'cleared'>('idle');
  useAnnouncement(step === 'cleared' ? t('settings.clear.done') : undefined);
  // The notice would be untrue after the next flow.
  useFocusEffect(useCallback(() => () => setStep('idle'), []));

  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="danger" size={40} />}
          title={t('settings.clear.title')}
          description={t('settings.clear.description')}
          onPress={() => setStep('confirming')}
        />
      </Card>
      {step === 'cleared' && <Notice tone="success" message={t('settings.clear.done')} />}
      {step === 'confirming' && (
        <ClearDataDialog
          title={t('settings.clear.question')}
          message={t('settings.clear.message')}
          confirmLabel={t('settings.clear.confirm')}
          onCleared={() => setStep('cleared')}
          onDismiss={() => setStep('idle')}
        />
      )}
    </>
  );
}
