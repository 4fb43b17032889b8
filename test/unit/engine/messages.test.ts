import {
  buildChain,
  buildCue,
  buildCurve,
  buildPoint,
} from '../../support/builders';
import {buildNoteCue, buildOscCue, buildShowAtRate} from './cues';
import {openEngine, sampleAt, startEngine} from './harness';

describe('a MIDI note', () => {
  test.each([
    [4000, 4000],
    [30, 30],
    [0, 100],
  ])(
    'in a block of %d ms ends after %d ms',
    async (durationMs, expectedAtMs) => {
      const engine = await startEngine('go', {
        cues: [buildNoteCue('1', 0, durationMs)],
      });
      await engine.advanceTo(9000);
      expect(engine.noteOffs).toEqual([{note: 60, atMs: expectedAtMs}]);
    },
  );

  test('that is instant is released early by Stop', async () => {
    const engine = await startEngine('go', {cues: [buildNoteCue('1', 0, 0)]});
    await engine.dispatchAt(40, 'stop');
    await engine.advanceTo(9000);
    expect(engine.noteOffs).toEqual([{note: 60, atMs: 40}]);
  });
});

describe('a clip', () => {
  const buildClipCue = (id, startMs, playerIds = ['screen']) =>
    buildCue('video', id, {startMs, payload: {clip: `${id}.mp4`, playerIds}});

  test('is preloaded on each of its players at standby', async () => {
    const engine = await startEngine('go', {
      cues: [buildOscCue('1', 0), buildClipCue('2', 1000, ['left', 'right'])],
    });
    expect(engine.preloads).toMatchObject([
      {clip: '2.mp4', playerIds: ['left']},
      {clip: '2.mp4', playerIds: ['right']},
    ]);
  });

  test('is preloaded once, after the previous clip has started', async () => {
    const engine = await startEngine('play', {
      cues: [
        buildClipCue('1', 1000),
        buildOscCue('2', 2000),
        buildClipCue('3', 3000),
      ],
    });
    const readClips = () => engine.preloads.map(({clip}) => clip);
    expect(await sampleAt(engine, [500, 2500], readClips)).toEqual([
      ['1.mp4'],
      ['1.mp4', '3.mp4'],
    ]);
  });
});

describe('a curve', () => {
  const buildRamp = (cueId, endValue, argIndex) =>
    buildCurve(cueId, [buildPoint(0, 0), buildPoint(1000, endValue)], argIndex);
  const buildCurveCue = (id, destination, durationMs = 1000) =>
    buildCue('curve', id, {durationMs, payload: {destination}});
  const buildOscDestination = (...args) => ({
    type: 'osc',
    groupId: 'take',
    targetId: 'osc-device',
    address: '/pad',
    args,
  });
  const dmxDestination = {
    type: 'dmx',
    universe: 0,
    channel: 1,
    minValue: 0,
    maxValue: 10,
  };
  const floatDestination = buildOscDestination({type: 'f', value: 0});
  const listSamples = engine =>
    engine.oscSamples.map(
      ({args, atMs}) => `${args.map(({value}) => value)}@${atMs}`,
    );

  function buildCurveShow(destination, durationMs) {
    return buildShowAtRate(4, [buildCurveCue('x', destination, durationMs)], {
      curves: [buildRamp('x', 20)],
    });
  }

  test('is sampled at the rate of the sequence, and at its end', async () => {
    const engine = await startEngine(
      'go',
      buildCurveShow(floatDestination, 900),
    );
    await engine.advanceTo(5000);
    expect(listSamples(engine)).toEqual([
      '0@0',
      '5@250',
      '10@500',
      '15@750',
      '18@900',
    ]);
  });

  test('is logged once', async () => {
    const engine = await startEngine('go', buildCurveShow(floatDestination));
    await engine.advanceTo(5000);
    expect(engine.getSentIds()).toEqual(['x']);
  });

  test.each(['pause', 'stop', 'panic'])(
    'sends no sample after %s',
    async command => {
      const engine = await startEngine('go', buildCurveShow(floatDestination));
      await engine.dispatchAt(300, command);
      await engine.advanceTo(5000);
      expect(listSamples(engine)).toEqual(['0@0', '5@250']);
    },
  );

  test('joins part-way after a seek', async () => {
    const engine = await openEngine(buildCurveShow(floatDestination));
    await engine.dispatch('seek', {positionMs: 600});
    await engine.dispatch('play');
    expect(listSamples(engine)).toEqual(['12@0']);
  });

  test('shares one typed message with the other tracks of its take', async () => {
    const destination = buildOscDestination(
      {type: 'f', value: 0},
      {type: 's', value: 'left'},
      {type: 'i', value: 0},
      {type: 'F', value: false},
    );
    const cues = buildChain(
      ['x', 'y', 'z'].map(id => buildCurveCue(id, destination)),
    );
    const curves = [
      buildRamp('x', 1, 0),
      buildRamp('y', 9, 2),
      buildRamp('z', 4, 3),
    ];
    const engine = await startEngine('go', buildShowAtRate(4, cues, {curves}));
    await engine.advanceTo(250);
    expect(engine.oscSamples.slice(1)).toEqual([
      {
        targetId: 'osc-device',
        address: '/pad',
        args: [
          {type: 'f', value: 0.25},
          {type: 's', value: 'left'},
          {type: 'i', value: 2},
          {type: 'T', value: true},
        ],
        atMs: 250,
      },
    ]);
  });

  test('that ends before the rest of its take keeps its last value in the message', async () => {
    const destination = buildOscDestination(
      {type: 'f', value: 0},
      {type: 'f', value: 0},
    );
    const cues = buildChain([
      buildCurveCue('x', destination, 300),
      buildCurveCue('y', destination),
    ]);
    const engine = await startEngine(
      'go',
      buildShowAtRate(4, cues, {
        curves: [buildRamp('x', 20, 0), buildRamp('y', 20, 1)],
      }),
    );
    await engine.advanceTo(750);
    expect(listSamples(engine).at(-1)).toBe('6,15@750');
  });

  test('drives a DMX channel over its value range, and the last level holds', async () => {
    const engine = await startEngine('go', buildCurveShow(dmxDestination));
    expect(
      await sampleAt(engine, [0, 250, 750, 5000], () => engine.getLevel(1)),
    ).toEqual([0, 128, 255, 255]);
  });

  test.each([
    ['destination', buildCurveShow(null)],
    ['points', {cues: [buildCurveCue('x', dmxDestination)]}],
  ])('with no %s is logged as failed', async (missingPart, show) => {
    const engine = await startEngine('go', show);
    expect(engine.sends).toMatchObject([
      {ok: false, message: `The curve has no ${missingPart}.`},
    ]);
  });
});
