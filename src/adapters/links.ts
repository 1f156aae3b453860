import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Links } from '../ports/links';

/**
 * expo-linking keeps the latest link until it is cleared. Android can destroy the activity and keep
 * the process, so one process can be launched by several links, none of which is a `url` event.
 */
export function createLinks(): Links {
  return {
    async takeInitialLink() {
      const link = getLinkingURL();
      clearInitialURL();
      return link;
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },
  };
}
