import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {AssembledApp} from '@/assemble';
import {AppContext} from '@/hooks/useApp';
import {AppFrame} from '@/navigation/AppFrame';
import {colors} from '@/theme';

export default function App({app}: {app: AssembledApp}) {
  return (
    <GestureHandlerRootView>
      {/* Any touch can start a long render. */}
      <View style={styles.root} onTouchStart={app.scheduler.expectBusyThread}>
        <SafeAreaProvider>
          <AppContext value={app}>
            <AppFrame />
          </AppContext>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
});
