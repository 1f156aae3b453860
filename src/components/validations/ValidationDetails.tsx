import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { Validation } from '../../services/validations/validation';
import { LocatorCard } from '../common/LocatorCard';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { statusTones } from './OutcomeBadge';
import { ValidationFactsCard } from './ValidationFactsCard';
import { formatReceipt, getDisplayStatus, getExplanation } from './validationText';

export function ValidationDetails({ validation }: { validation: Validation }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const explanation = getExplanation(validation, t);

  function shareReceipt(): Promise<void> {
    setHasShareFailed(false);
    return shareSheet.shareText(formatReceipt(validation, t)).catch(() => setHasShareFailed(true));
  }

  return (
    <>
      <LocatorCard hasQrCode locator={validation.locator} />
      {explanation ? (
        <Notice tone={statusTones[getDisplayStatus(validation)]} message={explanation} />
      ) : null}
      <ValidationFactsCard validation={validation} />
      {hasShareFailed && <Notice tone="danger" message={t('validations.detail.shareFailed')} />}
      <PillButton
        variant="outlined"
        icon="share-variant-outline"
        label={t('validations.detail.share')}
        onPress={shareReceipt}
      />
    </>
  );
}
