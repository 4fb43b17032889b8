import {
  addDevice,
  countCuesUsingDevice,
  deleteDevice,
  deleteRemoteBinding,
  setRemoteBinding,
  updateDevice,
} from '@/document/edits';

import {
  buildCue,
  buildDevice,
  buildTemplate,
  buildWorkspace,
} from '../../support/builders';
import {applyEdits, getCues, runEdit} from './helpers';

const addOscTarget = addDevice({device: buildDevice('osc')});

describe('devices', () => {
  test('cues with no device, or a deleted one, adopt a new device', () => {
    const cues = [null, 'deleted', 'osc-device'].map((targetId, index) =>
      buildCue('osc', `${index}`, {payload: {targetId}}),
    );
    const {
      workspace,
      createdIds: [deviceId],
    } = runEdit(
      buildWorkspace({cues, devices: [buildDevice('osc')]}),
      addOscTarget,
    );
    expect(getCues(workspace).map(cue => cue.payload.targetId)).toEqual([
      deviceId,
      deviceId,
      'osc-device',
    ]);
  });

  test('cues of another kind do not adopt it', () => {
    const workspace = buildWorkspace({
      cues: [buildCue('midi', 'A', {payload: {portId: null}})],
    });
    expect(applyEdits(workspace, addOscTarget).openShow).toBe(
      workspace.openShow,
    );
  });

  test('a linked cue adopts it together with its template', () => {
    const payload = {targetId: null};
    const {workspace, createdIds} = runEdit(
      buildWorkspace({
        cues: [
          buildCue('osc', 'A', {
            payload,
            templateId: 'template',
            linkMode: 'linked',
          }),
        ],
        templates: [buildTemplate('osc', 'template', {payload})],
      }),
      addOscTarget,
    );
    expect(workspace.templates.template.payload.targetId).toBe(createdIds[0]);
  });

  function updateNode(fields) {
    const workspace = buildWorkspace({
      devices: [buildDevice('artnet', {id: 'node'})],
    });
    return applyEdits(workspace, updateDevice({deviceId: 'node', fields}))
      .devices.node;
  }

  test('spaces around an address are dropped', () => {
    expect(updateNode({host: ' 127.0.0.2 '}).host).toBe('127.0.0.2');
  });

  test.each([
    'localhost',
    '127.0.0',
    '127.0.0.256',
    '127.0.0.01',
    '127.0.0.1/api',
    '127.0.0.1:80',
    '::1',
    '',
  ])('the address "%s" is refused', host => {
    expect(() => updateNode({host})).toThrow(
      'The address must be an IPv4 address',
    );
  });

  test('port 0 is refused', () => {
    expect(() => updateNode({port: 0})).toThrow(
      'The port must be a whole number from 1 to 65535.',
    );
  });

  test.each([
    ['the cues that name a device', buildDevice('osc'), 4],
    [
      'every DMX cue for a node with no universes listed',
      buildDevice('artnet'),
      16,
    ],
    [
      'the listed universes for a node that has some',
      buildDevice('artnet', {universes: [1]}),
      10,
    ],
  ])('the usage count covers %s, in all shows', (_name, device, expected) => {
    const references = {
      cueCountByDeviceId: {'osc-device': 2},
      cueCountByUniverse: {0: 3, 1: 5},
    };
    expect(countCuesUsingDevice(device, [references, references])).toBe(
      expected,
    );
  });
});

describe('remote bindings', () => {
  const deviceId = 'remote-device';
  const buildRemote = () => buildWorkspace({devices: [buildDevice('remote')]});
  const bindButton = (gesture, action) =>
    setRemoteBinding({deviceId, button: '1', gesture, action});
  const listActions = ({remoteBindings}) =>
    Object.values(remoteBindings).map(binding => binding.action);

  test('a binding replaces only the one for the same button and gesture', () => {
    const edited = applyEdits(
      buildRemote(),
      bindButton('click', 'go'),
      bindButton('hold', 'stop'),
      bindButton('click', 'next-item'),
    );
    expect(listActions(edited)).toEqual(['next-item', 'stop']);
  });

  test('a binding can be deleted', () => {
    const {workspace, createdIds} = runEdit(
      buildRemote(),
      bindButton('click', 'go'),
    );
    expect(
      listActions(
        applyEdits(workspace, deleteRemoteBinding({bindingId: createdIds[0]})),
      ),
    ).toEqual([]);
  });

  test('a deleted remote takes its bindings with it', () => {
    expect(
      listActions(
        applyEdits(
          buildRemote(),
          bindButton('click', 'go'),
          deleteDevice({deviceId}),
        ),
      ),
    ).toEqual([]);
  });
});
