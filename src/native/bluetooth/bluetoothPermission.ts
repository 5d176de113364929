import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

type BluetoothPermission = 'granted' | 'denied' | 'blocked' | 'unsupported';

const ANDROID_12_API_LEVEL = 31;

function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function combineStatuses(statuses: PermissionStatus[]): BluetoothPermission {
  if (statuses.includes('unavailable')) {
    return 'unsupported';
  }
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

/** Never prompts. On Android it reports a blocked permission as `denied`. */
export async function checkBluetoothPermission(): Promise<BluetoothPermission> {
  return combineStatuses(Object.values(await checkMultiple(listRequiredPermissions())));
}

export async function requestBluetoothPermission(): Promise<BluetoothPermission> {
  const requested = combineStatuses(
    Object.values(await requestMultiple(listRequiredPermissions())),
  );
  if (Platform.OS !== 'android') {
    // With the adapter off, an iOS request resolves to `unavailable` whatever the user chose.
    return checkBluetoothPermission();
  }
  if (requested === 'granted') {
    // The recording notification is optional. Asking here keeps the prompt out of the workout.
    await requestNotifications();
  }
  return requested;
}
