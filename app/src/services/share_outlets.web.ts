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

/** In a frame of its own, or the browser would print the app. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
