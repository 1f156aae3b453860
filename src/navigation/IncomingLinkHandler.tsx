import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useStores, useVerifyStore } from '../hooks/useStores';
import { useExpiryCheck } from '../hooks/verify/useExpiryCheck';
import { useIncomingLinks } from '../hooks/verify/useIncomingLinks';
import { useVerifyNavigation } from '../hooks/verify/useVerifyNavigation';
import { isLinkOfRequest } from '../services/request/parseRequestLink';
import { isActiveFlow } from '../store/verify/verifyFlow';
import { getOpenFlows } from './flows';

/** Opens the request links that the system delivers, and keeps the stack on the verify flow's step. */
export function IncomingLinkHandler(): ReactElement {
  const { t } = useTranslation();
  const { verify } = useStores();
  const container = use(NavigationContainerRefContext);
  const openLink = useVerifyStore((state) => state.openLink);
  const [pendingLink, setPendingLink] = useState<string>();

  useVerifyNavigation();
  useExpiryCheck();

  useIncomingLinks((link) => {
    const { flow } = verify.getState();
    // The link of the flow in progress only brings the app forward.
    if (isActiveFlow(flow) && isLinkOfRequest(link, flow.session.request)) return;
    const openFlows = getOpenFlows(container?.getRootState());
    const wouldLoseWork = openFlows.some((name) => name !== 'verify' || isActiveFlow(flow));
    if (wouldLoseWork) setPendingLink(link);
    else void openLink(link);
  });

  function replaceFlow(): void {
    setPendingLink(undefined);
    if (pendingLink) void openLink(pendingLink);
  }

  return (
    <ConfirmDialog
      isVisible={pendingLink !== undefined}
      icon="swap-horizontal"
      tone="warning"
      title={t('verify.replace.title')}
      message={t('verify.replace.message')}
      confirmLabel={t('verify.replace.confirm')}
      dismissLabel={t('verify.replace.dismiss')}
      onConfirm={replaceFlow}
      onDismiss={() => setPendingLink(undefined)}
    />
  );
}
