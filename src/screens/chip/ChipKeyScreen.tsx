import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CanKeyPanel } from '../../components/chip/CanKeyPanel';
import { MrzKeyPanel } from '../../components/chip/MrzKeyPanel';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useChipSteps } from '../../hooks/chip/useChipSteps';
import { useKeyForm } from '../../hooks/chip/useKeyForm';
import { useKeyNotice } from '../../hooks/chip/useKeyNotice';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { keyDocumentTypes } from '../../services/chip-key/documentNumber';
import { CAN_LENGTH, getKeyKind, hasEnteredText } from '../../services/chip-key/keyForm';

export function ChipKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const steps = useChipSteps('key');
  const form = useKeyForm();
  const { documentType, can } = form.values;
  const usesCan = getKeyKind(form.values) === 'can';
  const leaveConfirmation = useLeaveConfirmation(hasEnteredText(form.values));
  const notice = useKeyNotice(form.values);

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate('MrzScan', { documentType });
  }

  return (
    <ScreenLayout
      // A new notice remounts the layout, which scrolls it to the top.
      key={notice?.message}
      title={t('chip.key.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={steps}
      footer={
        <PillButton
          label={t('common.continue')}
          isDisabled={usesCan && can.length < CAN_LENGTH}
          onPress={form.submit}
        />
      }
    >
      {notice && <Notice {...notice} />}
      <SegmentedControl
        label={t('chip.key.documentType')}
        options={keyDocumentTypes.map((value) => ({
          value,
          label: t(`common.documentKinds.${value}`),
        }))}
        value={documentType}
        onChange={form.selectDocumentType}
      />
      {usesCan ? (
        <CanKeyPanel form={form} onScan={openScanner} />
      ) : (
        <MrzKeyPanel form={form} isReviewing={notice !== undefined} onScan={openScanner} />
      )}
      <ConfirmDialog
        {...leaveConfirmation}
        icon="form-textbox"
        tone="warning"
        title={t('chip.key.discard.title')}
        message={t('chip.key.discard.body')}
        confirmLabel={t('chip.key.discard.confirm')}
        dismissLabel={t('chip.key.discard.keep')}
      />
    </ScreenLayout>
  );
}
