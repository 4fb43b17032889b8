import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {AssembledApp} from '@/assemble';
import {AppContext} from '@/hooks/useApp';
import {AppFrame} from '@/navigation/AppFrame';
import {colors} from '@/theme';

export default function App({app}: {app: AssembledApp}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppContext value={app}>
          <AppFrame />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
});
