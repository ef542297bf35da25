import { AppState, DeviceEventEmitter, Linking } from 'react-native';

// The preset's mocks of these modules discard their listeners.
AppState.addEventListener.mockImplementation((_eventName, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', listener),
);
Linking.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener),
);

export function emitAppState(appState) {
  AppState.currentState = appState;
  DeviceEventEmitter.emit('appStateDidChange', appState);
}

export function emitUrl(url) {
  DeviceEventEmitter.emit('url', { url });
}
