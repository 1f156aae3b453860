import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useStores, useVerifyStore } from '../hooks/useStores';
import { useExpiryCheck } from '../hooks/verify/useExpiryCheck';
import { useIncomingLinks } from '../hooks/verify/useIncomingLinks';
import { useVerifyNavigation } from '../hooks/verify/useVerifyNavigation';
import { isActiveFlow, isLinkOfFlow } from '../store/verify/verifyFlow';
import { getOpenFlows } from './flows';

/** Opens the request links that the system delivers, and runs the verify flow's background work. */
export function IncomingLinkHandler(): ReactElement {
  const { t } = useTranslation();
  const { verify } = useStores();
  const container = use(NavigationContainerRefContext);
  const openLink = useVerifyStore((state) => state.openLink);
  const startDeliveryQueue = useVerifyStore((state) => state.startDeliveryQueue);
  const [pendingLink, setPendingLink] = useState<string>();

  useVerifyNavigation();
  useExpiryCheck();
  useEffect(startDeliveryQueue, [startDeliveryQueue]);

  useIncomingLinks((link) => {
    const { flow } = verify.getState();
    const openFlows = getOpenFlows(container?.getRootState());
    if (openFlows.includes('verify') && isLinkOfFlow(link, flow)) return;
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
