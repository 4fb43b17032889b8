// Must be first: Hermes lacks crypto.getRandomValues and TextDecoder.
import 'react-native-get-random-values';
import '@bacons/text-decoder/install';
import {AppRegistry} from 'react-native';
import {assembleApp} from '@/assemble';
import {createNativeRig} from '@/native';
import App from './App';
import {name as appName} from './app.json';

const app = assembleApp(createNativeRig());

function TabletApp() {
  return <App app={app} />;
}

AppRegistry.registerComponent(appName, () => TabletApp);
