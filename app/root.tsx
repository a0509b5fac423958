import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashGuard } from '@/components/faults/crash-guard';
import { StorageFaultDialog } from '@/components/faults/storage-fault-dialog';
import { MapSurfaceContext } from '@/components/map/map-canvas';
import { ModalBackground } from '@/components/ui/modal-background';
import { PAPER_THEME } from '@/components/ui/theme';
import { Toast } from '@/components/ui/toast';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useStarted } from '@/hooks/use-started';
import type { MapSurfaceProps } from '@/lib/map/scene';
import type { Runtime } from '@/stores/runtime';

import { FirstRunScreen } from './first-run-screen';
import { PointEditorScreen } from './point-editor-screen';
import { Tabs } from './tabs';

function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const fontsReady = useAppFonts();
  const started = useStarted(runtime);
  const accepted = useStore(runtime.settings, (settings) => settings.disclaimerAccepted);
  if (!fontsReady || !started) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <NavigationContainer documentTitle={{ enabled: false }}>
          <StatusBar style="dark" />
          <CrashGuard>
            <PaperProvider theme={PAPER_THEME}>
              <ModalBackground>{accepted ? <Tabs /> : <FirstRunScreen />}</ModalBackground>
              <PointEditorScreen />
              <StorageFaultDialog />
              <Toast />
            </PaperProvider>
          </CrashGuard>
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The component that an entry point registers, with its own stores and map view. */
export function createRoot(runtime: Runtime, MapSurface: ComponentType<MapSurfaceProps>): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const surface = { MapSurface };

  return function Root(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <MapSurfaceContext value={surface}>
          <App runtime={runtime} />
        </MapSurfaceContext>
      </RuntimeContext>
    );
  };
}
