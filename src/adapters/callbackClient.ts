import { fetch } from 'expo/fetch';

import type { CallbackClient } from '../ports/callbackClient';
import { createCallbackClient } from '../services/answer/createCallbackClient';

/** React Native's own `fetch` always follows redirects; Expo's honours `redirect: 'manual'`. */
export const callbackClient: CallbackClient = createCallbackClient(fetch);
