import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useServices } from '../hooks/useServices';
import { useStores, useVerifyStore } from '../hooks/useStores';
import { useExpiryCheck } from '../hooks/verify/useExpiryCheck';
import { useVerifyNavigation } from '../hooks/verify/useVerifyNavigation';
import { containsRequestLink } from '../services/request/readLinkParameters';
import { isActiveFlow, isLinkOfFlow } from '../store/verify/verifyFlow';
import { getOpenFlows } from './flows';

/** Opens the request links that the system delivers, and runs the verify flow's background work. */
export function IncomingLinkHandler(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { verify } = useStores();
  const container = use(NavigationContainerRefContext);
  const openLink = useVerifyStore((state) => state.openLink);
  const startDeliveryQueue = useVerifyStore((state) => state.startDeliveryQueue);
  const [pendingLink, setPendingLink] = useState<string>();

  useVerifyNavigation();
  useExpiryCheck();
  useEffect(startDeliveryQueue, [startDeliveryQueue]);

  const receiveLink = useEffectEvent((link: string | null) => {
    const { flow } = verify.getState();
    if (!link || !containsRequestLink(link) || isLinkOfFlow(link, flow)) return;
    const hasOtherFlow = getOpenFlows(container?.getRootState()).some((name) => name !== 'verify');
    if (hasOtherFlow || isActiveFlow(flow)) setPendingLink(link);
    else void openLink(link);
  });

  useEffect(() => {
    void links.takeInitialLink().then((link) => receiveLink(link));
    return links.subscribe((link) => receiveLink(link));
  }, [links]);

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
