import type { ScanFailure } from '../../store/chip/chipFlow';
import type { IconName } from '../common/Icon';

type ScanRemedy = 'retry' | 'open_nfc_settings' | 'change_document';

interface ScanFailureView {
  icon: IconName;
  remedy: ScanRemedy;
  /** Whether a better position of the phone could help. */
  hasPlacementTips?: boolean;
}

export const scanFailureViews: Record<ScanFailure, ScanFailureView> = {
  cancelled: { icon: 'pause-circle-outline', remedy: 'retry', hasPlacementTips: true },
  nfc_disabled: { icon: 'nfc-variant-off', remedy: 'open_nfc_settings' },
  nfc_busy: { icon: 'timer-sand', remedy: 'retry' },
  no_tag: { icon: 'nfc-search-variant', remedy: 'retry', hasPlacementTips: true },
  tag_lost: { icon: 'cellphone-nfc-off', remedy: 'retry', hasPlacementTips: true },
  not_a_document: { icon: 'credit-card-off-outline', remedy: 'retry' },
  unsupported_document: { icon: 'file-cancel-outline', remedy: 'change_document' },
  different_document: { icon: 'card-multiple-outline', remedy: 'retry' },
  secure_channel_error: { icon: 'lock-alert-outline', remedy: 'retry', hasPlacementTips: true },
  malformed_data: { icon: 'file-alert-outline', remedy: 'retry' },
  file_too_large: { icon: 'database-alert-outline', remedy: 'change_document' },
  unsupported_algorithm: { icon: 'shield-off-outline', remedy: 'change_document' },
  unexpected: { icon: 'alert-circle-outline', remedy: 'retry' },
};
