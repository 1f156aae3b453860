import '@expo/metro-runtime';

import { createElement } from 'react';
import { Platform } from 'react-native';

import { registerApp } from '../src/adapters/registerApp';
import { DevApp, type DevSession } from './DevApp';

// Each module imports libraries that fail on the other platform.
async function startSession(): Promise<DevSession> {
  return Platform.OS === 'web'
    ? (await import('./host/browserSession')).startBrowserSession()
    : (await import('./host/phoneSession')).startPhoneSession();
}

registerApp(createElement(DevApp, { session: startSession() }));
