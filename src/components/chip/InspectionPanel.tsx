import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentValues } from '../../hooks/chip/useDocumentValues';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Inspection } from '../../store/chip/chipFlow';
import { CheckList } from './CheckList';
import { DocumentCard } from './DocumentCard';
import { ResultNotices } from './ResultNotices';

export function InspectionPanel({ document, portraitUri }: Inspection): ReactElement {
  const { t } = useTranslation();
  const values = useDocumentValues(document);
  useAnnouncement(t(`chip.result.verdicts.${document.passiveAuth}`));
  return (
    <>
      <ResultNotices document={document} isExpired={values.isExpired} />
      <DocumentCard values={values} verdict={document.passiveAuth} portraitUri={portraitUri} />
      <CheckList document={document} />
    </>
  );
}
