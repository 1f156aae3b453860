import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UncheckedSide } from '../../hooks/cover/useCopyReview';
import type { NamedField, SideName } from '../../services/redaction/region';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

interface CopyWarningsProps {
  uncheckedSides: readonly UncheckedSide[];
  exposingFields: readonly NamedField[];
  onRetry: (sideName: SideName) => void;
}

export function CopyWarnings({
  uncheckedSides,
  exposingFields,
  onRetry,
}: CopyWarningsProps): ReactElement {
  const { t } = useTranslation();
  const fields = exposingFields.map((label) => t(`cover.fields.${label}`)).join(', ');
  return (
    <>
      {uncheckedSides.map(({ name, status }) => {
        const hasFailed = status === 'failed';
        return (
          <Notice
            key={name}
            tone="warning"
            icon={hasFailed ? 'alert-outline' : 'timer-sand'}
            title={t(`cover.warnings.${status}.${name}`)}
            message={t('cover.warnings.checkYourself')}
          >
            {hasFailed && (
              <PillButton
                variant="text"
                label={t('cover.warnings.retry')}
                onPress={() => onRetry(name)}
              />
            )}
          </Notice>
        );
      })}
      {fields ? (
        <Notice
          tone="warning"
          title={t('cover.warnings.exposed.title')}
          message={t('cover.warnings.exposed.body', { fields })}
        />
      ) : null}
    </>
  );
}
