import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from '@/components/navigation/app_frame';
import { Themed } from '@/components/navigation/themed';
import { CrashGuard } from '@/components/ui/feedback/crash_guard';
import { Glyph } from '@/components/ui/icon';
import { InputRoot } from '@/components/ui/forms/keyboard';
import { LayerHost } from '@/components/ui/overlays/layer';
import { QuestionDialog } from '@/components/ui/overlays/question_dialog';
import { Toasts } from '@/components/ui/feedback/toasts';
import { restoreSession, useSession } from '@/hooks/accounts/use_session';
import { restoreAppearance, useAppearance } from '@/hooks/use_appearance';
import { createQueryClient } from '@/services/api/query_cache';
import { hideSplash } from '@/services/device/splash';
import { fontFiles } from '@/theme/font_files';
import { fonts } from '@/theme/theme';
import { Gate } from './navigation/gate';

const FONT_SOURCES = {
  ...Glyph.font,
  [fonts.regular]: fontFiles.regular,
  [fonts.italic]: fontFiles.italic,
  [fonts.semibold]: fontFiles.semibold,
  [fonts.bold]: fontFiles.bold,
};

function AccountCache({ userId, children }: { userId: string | undefined; children: ReactNode }): ReactNode {
  const [client] = useState(() => createQueryClient(userId));
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

export function Root(): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts(FONT_SOURCES);
  const restoring = useSession((session) => session.status === 'restoring');
  const userId = useSession((session) => session.user?.id);
  useEffect(() => void restoreSession(), []);
  useEffect(() => void restoreAppearance(), []);
  const appearance = useAppearance();
  const ready = !restoring && appearance !== undefined && (fontsLoaded || fontsFailed !== null);
  useEffect(() => (ready ? hideSplash() : undefined), [ready]);
  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <Themed>
        <InputRoot>
          <AccountCache key={userId} userId={userId}>
            <LayerHost>
              <AppFrame>
                <CrashGuard>
                  <Gate />
                </CrashGuard>
              </AppFrame>
              <QuestionDialog />
            </LayerHost>
          </AccountCache>
          <Toasts />
        </InputRoot>
      </Themed>
    </SafeAreaProvider>
  );
}
