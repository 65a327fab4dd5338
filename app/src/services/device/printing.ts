import { printAsync } from 'expo-print';
import { absoluteUrl } from '@/services/api/http';

export async function printPage(html: string): Promise<void> {
  await printAsync({ html: html.replace('<head>', `<head><base href="${absoluteUrl('/')}">`) }).catch(
    (error: { code?: string }) => {
      // iOS rejects when the person closes the dialog.
      if (!/incomplete|cancel/i.test(error.code ?? '')) throw error;
    },
  );
}
