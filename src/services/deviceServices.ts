import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFiles } from './deviceFiles';
import { convertToRandomText, ID_LENGTH, SALT_LENGTH } from './randomText';
import type { Services } from './types';

const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

function startHaptic(type: 'success' | 'error'): Promise<void> {
  // The other expo-haptics functions need Android's VIBRATE permission, which the app blocks.
  if (Platform.OS === 'android') {
    const { Confirm, Reject } = Haptics.AndroidHaptics;
    return Haptics.performAndroidHapticsAsync(type === 'success' ? Confirm : Reject);
  }
  return type === 'success'
    ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

function playHaptic(type: 'success' | 'error'): void {
  // Android below API 30 rejects these effects; feedback is optional, so the error is ignored.
  startHaptic(type).catch(() => undefined);
}

function interceptBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export const deviceServices: Services = {
  storage: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  secureStorage: {
    get: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    set: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    remove: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  files: deviceFiles,
  DateTimePicker: DeviceDateTimePicker,
  computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  generateSalt: async () => convertToRandomText(await Crypto.getRandomBytesAsync(SALT_LENGTH)),
  generateId: () => convertToRandomText(Crypto.getRandomValues(new Uint8Array(ID_LENGTH))),
  getTimestamp: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  screenReader: {
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  },
  playHaptic,
  interceptBack,
};
