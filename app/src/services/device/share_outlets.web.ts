export const hasShareMenu: boolean = 'share' in navigator;

export async function openShareMenu(title: string, url: string): Promise<void> {
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export async function copyText(text: string): Promise<void> {
  await (await import('expo-clipboard')).setStringAsync(text);
}

export async function savePicture(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
