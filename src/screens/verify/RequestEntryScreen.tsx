import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { MessagePanel } from '../../components/common/MessagePanel';
import { Notice } from '../../components/common/Notice';
import { RowCard } from '../../components/common/RowCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PasteProblemNotice } from '../../components/verify/PasteProblemNotice';
import { usePasteLink } from '../../hooks/verify/usePasteLink';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function RequestEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { problem, pasteLink } = usePasteLink();

  return (
    <ScreenLayout
      title={t('verify.entry.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
    >
      <MessagePanel
        icon="storefront-outline"
        title={t('verify.entry.heading')}
        body={t('verify.entry.body')}
      >
        <RowCard>
          <ListRow
            leading={<IconTile icon="qrcode-scan" />}
            title={t('verify.entry.scan')}
            description={t('verify.entry.scanHint')}
            onPress={() => navigation.navigate('RequestScan')}
          />
          <ListRow
            leading={<IconTile icon="content-paste" />}
            title={t('verify.entry.paste')}
            description={t('verify.entry.pasteHint')}
            onPress={pasteLink}
          />
        </RowCard>
        {problem && <PasteProblemNotice problem={problem} />}
        <Notice tone="primary" icon="lock-outline" message={t('verify.entry.privacy')} />
      </MessagePanel>
    </ScreenLayout>
  );
}
