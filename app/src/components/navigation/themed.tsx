import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { paintWindow, useScheme } from '@/hooks/use_appearance';
import { SchemeContext, useTheme } from '@/theme/use_theme';

function Window(): ReactNode {
  const { scheme, colors } = useTheme();
  useEffect(() => paintWindow(colors.background), [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

export function Themed({ children }: { children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={useScheme()}>
      <Window />
      {children}
    </SchemeContext>
  );
}
