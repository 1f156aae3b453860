import type { ReactElement } from 'react';

import { usePrivacyLifecycle } from '../../hooks/privacy/usePrivacyLifecycle';
import { AppSwitcherCover } from './AppSwitcherCover';

/** Belongs inside `NavigationContainer`, after the stack that it covers. */
export function PrivacyGuard(): ReactElement {
  usePrivacyLifecycle();
  return <AppSwitcherCover />;
}
