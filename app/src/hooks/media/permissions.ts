import { Linking, Platform } from 'react-native';
import { confirm } from '@/hooks/use_confirm';

export const PERMISSION_REASONS = {
  camera: 'Vitrine needs the camera to photograph your pieces, make stories and go live.',
  microphone: 'Vitrine needs the microphone to record sound with your videos and lives.',
  photos: 'Vitrine needs your photos to add the ones that you choose.',
} as const;
export type Permission = keyof typeof PERMISSION_REASONS;

/** A page cannot open its browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  if (Platform.OS !== 'web') return Linking.openSettings();
  await confirm({
    title: 'Your browser’s settings',
    message: 'Select the icon beside this page’s address, allow access there, and try again.',
    action: 'OK',
    cancel: 'Close',
  });
}

export async function explainDenied(permission: Permission): Promise<void> {
  const question = {
    title: `No access to the ${permission}`,
    message: PERMISSION_REASONS[permission],
    action: 'Open settings',
    cancel: 'Not now',
  };
  if (await confirm(question)) await openSettings();
}
