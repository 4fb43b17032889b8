import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import '@bacons/text-decoder/install';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {assembleApp} from '@/assemble';
import App from '../../App';
import {createFakeRig} from '../fakes/fakeRig';
import showFile from '../fixtures/show-file-v1.json';

const FRAME = {x: 0, y: 0, width: 1366, height: 1024};
const INSETS = {top: 24, right: 0, bottom: 20, left: 0};
const KEYBOARD_HEIGHT = 400;
/** Panes mount their content once measured, and are nested this deep. */
const LAYOUT_PASS_COUNT = 3;

jest.setTimeout(120000);
jest.useFakeTimers();
// The bottom sheet passes dependency arrays, and Reanimated warns about each one.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

async function layOutViews() {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    const views = screen.UNSAFE_root.findAll(
      node => node.type === 'View' && node.props.onLayout,
    );
    await act(async () => {
      views.forEach(view =>
        view.props.onLayout({nativeEvent: {layout: FRAME}}),
      );
      jest.advanceTimersByTime(100);
    });
  }
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await layOutViews();
}

/** Rendering throws, as on a tablet, if a string is outside a Text. */
async function renderOpenShow() {
  const rig = createFakeRig();
  const app = assembleApp(rig);
  app.stores.document.getState().importShow(JSON.stringify(showFile));
  render(createElement(App, {app}), {
    unstable_validateStringsRenderedWithinText: true,
  });
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {frame: FRAME, insets: INSETS},
  });
  await layOutViews();
  return {rig, ...app};
}

async function inspectCueOfKind({stores}, kind) {
  const {cuesBySequenceId} = stores.document.getState().workspace.openShow;
  const [sequenceId, cue] = Object.entries(cuesBySequenceId)
    .map(([id, cues]) => [id, cues.find(candidate => candidate.kind === kind)])
    .find(([, candidate]) => candidate);
  act(() => {
    stores.editor.getState().showSequence(sequenceId);
    stores.editor.getState().inspectCue(cue.id);
  });
  await layOutViews();
}

test.each([
  ['audio', 'In-point'],
  ['dmx', 'Universe'],
  ['osc', 'Address'],
  ['midi', 'Channel'],
  ['bulb', 'Fade'],
  ['ble', 'Bytes'],
  ['video', 'Clip'],
  ['curve', 'Edit curve'],
])('the Inspector renders a %s cue', async (kind, expectedLabel) => {
  await inspectCueOfKind(await renderOpenShow(), kind);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Templates', /template.* shared by every show/],
  ['Devices', /devices · shared by every show/],
  ['Log', 'Nothing sent yet'],
  ['Display mode', 'Ready'],
  ['Cues', 'Pick the next cue'],
  ['Add cue', 'Add a cue'],
  [showFile.setlists[0].name, /tap one to jump/],
])('%s renders its screen', async (buttonName, expectedText) => {
  await renderOpenShow();
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Edit curve', 'Smooth range'],
  ['Record curve', /starts on the first value/],
])('%s renders the Curve Editor', async (buttonName, expectedText) => {
  await inspectCueOfKind(await renderOpenShow(), 'curve');
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the transport bar of a running show rises above the keyboard', async () => {
  const {rig, stores} = await renderOpenShow();
  await act(async () => {
    stores.playback.getState().dispatch({type: 'play'});
    rig.time.advanceBy(200);
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {height: KEYBOARD_HEIGHT},
    });
  });
  const {style} = screen.getByLabelText('Transport').props;
  expect(StyleSheet.flatten(style).bottom).toBe(KEYBOARD_HEIGHT);
});

test('a failed save is shown until a retry succeeds', async () => {
  const {rig} = await renderOpenShow();
  rig.keyValueStores.setDiskFull(true);
  await pressButton('Add cue');
  await pressButton('Audio fade');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  rig.keyValueStores.setDiskFull(false);
  await pressButton('Try again');
  expect(screen.queryByText('Not saved')).toBeNull();
});
