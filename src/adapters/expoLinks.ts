import { addEventListener, getInitialURL } from 'expo-linking';

import type { Links } from '../ports/links';

export function createExpoLinks(): Links {
  let hasTakenInitialLink = false;
  return {
    async takeInitialLink() {
      // The system reports the same launch URL for as long as the process lives.
      if (hasTakenInitialLink) return null;
      hasTakenInitialLink = true;
      return getInitialURL().catch(() => null);
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
