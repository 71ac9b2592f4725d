import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

export const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
