import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { EmptyState } from '../base/empty-state';
import { Background } from '../layout/background';
import { ScreenScrollView } from '../layout/screen';

/** A whole-screen message that is shown instead of the navigator. */
export function NoticeScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <Background>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ScreenScrollView contentContainerStyle={{ paddingTop: 40 }}>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Background>
  );
}
