import { Platform } from 'react-native';

// A fake of react-native-permissions.

export const PERMISSIONS = {
  IOS: { BLUETOOTH: 'ios.BLUETOOTH' },
  ANDROID: {
    BLUETOOTH_SCAN: 'BLUETOOTH_SCAN',
    BLUETOOTH_CONNECT: 'BLUETOOTH_CONNECT',
    ACCESS_FINE_LOCATION: 'ACCESS_FINE_LOCATION',
  },
};

export const permissionState = {};

export function resetPermissions(status) {
  Object.assign(permissionState, { status, answer: 'granted', requestResult: null, prompts: [] });
}

function mapPermissions(permissions, status) {
  return Object.fromEntries(permissions.map(permission => [permission, status]));
}

export async function checkMultiple(permissions) {
  const isBlockHidden = Platform.OS === 'android' && permissionState.status === 'blocked';
  return mapPermissions(permissions, isBlockHidden ? 'denied' : permissionState.status);
}

export async function requestMultiple(permissions) {
  permissionState.prompts.push(...permissions);
  permissionState.status = permissionState.answer;
  return mapPermissions(permissions, permissionState.requestResult ?? permissionState.status);
}

export async function requestNotifications() {
  permissionState.prompts.push('notifications');
  return { status: 'denied' };
}
