import {readFirstLight} from '../../browser/support/showFiles';
import {openUdpListener} from '../../browser/support/udpListener';
import {startRehearse} from '../../support/rehearseProcess';
import {waitUntil} from '../../support/waitUntil';

jest.setTimeout(30_000);

describe('with first-light.json', () => {
  let node, mediaServer, rehearse;

  beforeEach(async () => {
    node = await openUdpListener();
    mediaServer = await openUdpListener();
    const showFile = readFirstLight({artnet: node.port, osc: mediaServer.port});
    rehearse = startRehearse(JSON.stringify(showFile));
    await rehearse.waitForEvent('ready');
  });

  afterEach(() =>
    Promise.all([rehearse.kill(), node.close(), mediaServer.close()]),
  );

  function getStatusAfter(...commands) {
    [...commands, 'status'].forEach(rehearse.sendCommand);
    return rehearse.waitForEvent('status');
  }

  test('the first event gives the pid of the engine', () => {
    expect(rehearse.events[0]).toEqual({
      event: 'ready',
      pid: rehearse.process.pid,
    });
  });

  test('go sends the first chain as Art-Net and OSC', async () => {
    rehearse.sendCommand('go');

    await waitUntil(() => mediaServer.oscMessages.length > 0);
    expect(node.getDmxLevel(1)).toBe(255);
    expect(mediaServer.oscMessages).toEqual([
      {
        address: '/clip/start',
        args: [
          {type: 'i', value: 1},
          {type: 's', value: 'Première'},
        ],
      },
    ]);
  });

  test('standby picks a cue and sends nothing', async () => {
    const status = await getStatusAfter('standby 3');
    rehearse.sendCommand('quit');
    await rehearse.exited;

    expect(status).toEqual({
      event: 'status',
      state: 'standby',
      sequence: 'Opening',
      standby: '3',
    });
    expect(node.dmxFrames).toEqual([]);
  });

  test('play after seek restores the levels and skips earlier messages', async () => {
    await getStatusAfter('seek 4000', 'play');

    await waitUntil(
      () => node.getDmxLevel(3) === 140 && mediaServer.oscMessages.length > 0,
    );
    expect(mediaServer.oscMessages.map(({address}) => address)).toEqual([
      '/layer/1/opacity',
    ]);
  });

  test('item jumps to an item of the first setlist', async () => {
    expect(await getStatusAfter('item 2')).toMatchObject({
      sequence: 'Finale',
      standby: '10',
    });
  });

  test.each(['go', 'play'])('%s resumes after pause', async command => {
    expect((await getStatusAfter('play', 'pause')).state).toBe('paused');
    expect((await getStatusAfter(command)).state).toBe('running');
  });

  test('panic sends zeros on every universe of the show', async () => {
    await getStatusAfter('go', 'panic');

    // Universes are sent independently, so either one's zeros can arrive first.
    await waitUntil(() => node.getDmxLevel(1, 0) === 0);
    await waitUntil(() => node.getDmxLevel(1, 1) !== undefined);
    expect([node.getDmxLevel(1, 0), node.getDmxLevel(1, 1)]).toEqual([0, 0]);
  });

  test('the last command is logged before the end of input exits', async () => {
    rehearse.process.stdin.end('go\n');

    expect((await rehearse.exited).exitCode).toBe(0);
    expect(rehearse.events[1]).toMatchObject({
      event: 'log',
      ok: true,
      message: expect.stringContaining('Spot on'),
    });
  });

  test('a mistyped command is reported and the show goes on', async () => {
    const status = await getStatusAfter('play', 'stpo');
    rehearse.sendCommand('quit');

    expect(status.state).toBe('running');
    expect((await rehearse.exited).errorOutput).toContain(
      '“stpo” is not a command',
    );
  });
});

test('a file that cannot be imported gives the reason and exit status 1', async () => {
  const showFile = readFirstLight();
  showFile.cues[0].payload.universe = -1;

  const {exitCode, errorOutput} = await startRehearse(JSON.stringify(showFile))
    .exited;

  expect(exitCode).toBe(1);
  expect(errorOutput).toContain('universe');
});
