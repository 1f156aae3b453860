import type { Validation } from '../../services/validations/validation';
import type { IconName } from './Icon';

export const validationTypeIcons: Record<Validation['type'], IconName> = {
  verify: 'shield-check-outline',
  cover: 'card-account-details-outline',
  read: 'contactless-payment',
};
