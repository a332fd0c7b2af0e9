import { Platform, type AccessibilityActionInfo } from 'react-native';

/** iOS activates through `onAccessibilityTap`, and would list this action by its name. */
export const ACTIVATE_ACTIONS: AccessibilityActionInfo[] =
  Platform.OS === 'android' ? [{ name: 'activate' }] : [];

export const LOG_ACTION: AccessibilityActionInfo = { name: 'log', label: 'Log now' };

export const MOVE_ACTIONS: AccessibilityActionInfo[] = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
