import {encodeVideoMessage} from '@/protocols/video';
import {createVideoReceiver} from '../../../player/receiver';

function countAcceptedStates(...states) {
  const onTarget = jest.fn();
  const receiver = createVideoReceiver({clock: {now: () => 0}, onTarget});
  for (const [sessionId, sequenceNumber] of states) {
    receiver.handlePacket(
      encodeVideoMessage({
        type: 'state',
        sessionId,
        sequenceNumber,
        sentAtMs: 0,
        clock: null,
        playback: null,
        preload: null,
      }),
    );
  }
  return onTarget.mock.calls.length;
}

test('a duplicated or reordered state is ignored', () => {
  expect(countAcceptedStates(['a', 5], ['a', 5], ['a', 4])).toBe(1);
});

test('a restarted app is followed from its first state', () => {
  expect(countAcceptedStates(['a', 500], ['b', 1])).toBe(2);
});
