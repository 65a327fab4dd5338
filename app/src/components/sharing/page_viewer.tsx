import { useEffect, type ReactNode } from 'react';
import { introduceBrowser } from '@/hooks/people/blocking';

export function PageViewer(): ReactNode {
  useEffect(() => introduceBrowser(), []);
  return null;
}
