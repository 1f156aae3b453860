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
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useChipStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { keyDocumentTypes } from '../../services/chip-key/documentNumber';
import { CAN_LENGTH, getKeyKind, hasEnteredText } from '../../services/chip-key/keyForm';

export function ChipKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const steps = useChipSteps('key');
  const form = useKeyForm();
  const { documentType, can, scannedNumber } = form.values;
  const usesCan = getKeyKind(form.values) === 'can';
  const KeyPanel = usesCan ? CanKeyPanel : MrzKeyPanel;
  const leaveConfirmation = useLeaveConfirmation(hasEnteredText(form.values));
  const rejection = useChipStore(({ flow }) =>
    flow.phase === 'entering_key' ? flow.rejection : undefined,
  );
  const scanNotice = scannedNumber && !rejection && !usesCan ? t('chip.key.scanned') : undefined;
  useAnnouncement(rejection ? t(`chip.key.rejections.${rejection}.title`) : scanNotice);

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate('MrzScan', { documentType });
  }

  return (
    <ScreenLayout
      // A new notice remounts the layout, which scrolls it to the top.
      key={rejection ?? scannedNumber}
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
      {rejection && (
        <Notice
          tone="danger"
          icon="key-remove"
          title={t(`chip.key.rejections.${rejection}.title`)}
          message={t(`chip.key.rejections.${rejection}.body`)}
        />
      )}
      {scanNotice && <Notice tone="success" message={scanNotice} />}
      <SegmentedControl
        label={t('chip.key.documentType')}
        options={keyDocumentTypes.map((value) => ({
          value,
          label: t(`common.documentKinds.${value}`),
        }))}
        value={documentType}
        onChange={form.selectDocumentType}
      />
      <KeyPanel form={form} onScan={openScanner} />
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
