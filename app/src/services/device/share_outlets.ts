import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const hasShareMenu: boolean = true;

export async function openShareMenu(title: string, url: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** The system's menu offers the photo library and files, and needs no permission from us to read either. */
export async function savePicture(url: string, name: string): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
