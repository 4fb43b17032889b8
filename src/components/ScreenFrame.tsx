import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFrameLayout, type FrameKind} from '@/hooks/useFrameLayout';
import {layoutStyles} from '@/theme';
import {OpenShowProvider} from './OpenShowProvider';
import {RenderErrorGuard} from './RenderErrorGuard';
import {StorageBanners} from './StorageBanners';

interface ScreenFrameProps {
  kind: FrameKind;
  children: ReactNode;
}

/** Confines a screen, and its sheets, to the area beside the sidebar and transport bar. */
export function ScreenFrame({kind, children}: ScreenFrameProps) {
  const {contentBounds, gutter} = useFrameLayout(kind);
  // A covered screen is unmounted, so that playback does not re-render it.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View
      role="main"
      style={[styles.frame, contentBounds, {paddingHorizontal: gutter}]}>
      <StorageBanners />
      <View style={layoutStyles.fill}>
        <RenderErrorGuard>
          {kind === 'library' ? (
            children
          ) : (
            <OpenShowProvider>{children}</OpenShowProvider>
          )}
        </RenderErrorGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
