import { useEffect, useEffectEvent } from 'react';

import { containsRequestLink } from '../../services/request/readLinkParameters';
import { useServices } from '../useServices';

/**
 * Calls `onLink` for each request link that the system delivers, including the one that launched
 * the app. The system delivers a link before it reports the app as active, and becoming active can
 * close every flow (`BackgroundTimeout`), so a link waits until the app has left the background.
 */
export function useIncomingLinks(onLink: (link: string) => void): void {
  const { links, lifecycle } = useServices();
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    let deferredLink: string | null = null;

    function receiveLink(link: string | null): void {
      if (link === null || !containsRequestLink(link)) return;
      deferredLink = lifecycle.getState() === 'background' ? link : null;
      if (deferredLink === null) handleLink(link);
    }

    void links.takeInitialLink().then(receiveLink);
    const unsubscribeLinks = links.subscribe(receiveLink);
    const unsubscribeLifecycle = lifecycle.subscribe(() => receiveLink(deferredLink));
    return () => {
      unsubscribeLinks();
      unsubscribeLifecycle();
    };
  }, [links, lifecycle]);
}
