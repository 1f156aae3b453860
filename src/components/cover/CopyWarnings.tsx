import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedField, SideName } from '../../services/redaction/region';
import type { CoverSide } from '../../store/cover/coverJob';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

interface CopyWarningsProps {
  uncheckedSides: readonly CoverSide[];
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
      {uncheckedSides.map(({ name, detection }) => {
        const hasFailed = detection.status === 'failed';
        return (
          <Notice
            key={name}
            tone="warning"
            icon={hasFailed ? 'alert-outline' : 'timer-sand'}
            title={t(`cover.warnings.${hasFailed ? 'failed' : 'running'}.${name}`)}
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
