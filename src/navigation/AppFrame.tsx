import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {SystemBars} from 'react-native-edge-to-edge';
import {DialogProvider} from '@/components/Dialogs/DialogProvider';
import {NoticeOutlet} from '@/components/NoticeOutlet';
import {RenderErrorGuard} from '@/components/RenderErrorGuard';
import {Sidebar} from '@/components/Sidebar/Sidebar';
import {TransportBar} from '@/components/Transport/TransportBar';
import {useDocumentStore} from '@/hooks/useApp';
import {useFinishTypingOnKeyboardHide} from '@/hooks/useDraftText';
import {colors} from '@/theme';
import type {AppRoutes, RouteName, SidebarRouteName} from '@/types/navigation';
import {AppStack, getFrameKind} from './AppStack';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.page},
};
const DOCUMENT_TITLE_OPTIONS = {enabled: false};

export function AppFrame() {
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const isShowOpen = useDocumentStore(
    state => state.workspace.openShow !== null,
  );
  const [routeName, setRouteName] = useState<RouteName>(
    isShowOpen ? 'ShowEditor' : 'Library',
  );
  const frameKind = getFrameKind(routeName);
  useFinishTypingOnKeyboardHide();

  function syncRouteName(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name ?? 'Library');
  }

  /** Keeps the stack at most one screen above the editor. */
  const openRoute = useCallback(
    (name: SidebarRouteName) => {
      navigationRef.dispatch(StackActions.popTo('ShowEditor'));
      navigationRef.navigate(name);
    },
    [navigationRef],
  );

  return (
    <>
      <SystemBars style="light" hidden={frameKind === 'live'} />
      <RenderErrorGuard>
        <DialogProvider frameKind={frameKind}>
          <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            documentTitle={DOCUMENT_TITLE_OPTIONS}
            onReady={syncRouteName}
            onStateChange={syncRouteName}>
            <AppStack isShowOpen={isShowOpen} />
          </NavigationContainer>
          {frameKind === 'editor' && (
            <Sidebar routeName={routeName} onOpenRoute={openRoute} />
          )}
        </DialogProvider>
        <NoticeOutlet />
      </RenderErrorGuard>
      {frameKind !== 'library' && <TransportBar frameKind={frameKind} />}
    </>
  );
}
