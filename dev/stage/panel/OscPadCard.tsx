import clamp from 'lodash/clamp';
import {useEffect, useRef, useState, type PointerEvent} from 'react';
import {encodeOscMessage} from '@/protocols/osc';
import type {UdpSocket, UdpTransport} from '@/types';
import {LOOPBACK_HOST} from '../../addresses';
import {formatAddress, StageCard} from './StageCard';

const OSC_ADDRESS = '/pad/xy';

export function OscPadCard({udp, port}: {udp: UdpTransport; port: number}) {
  const pendingSocket = useRef<Promise<UdpSocket>>(null);
  const [position, setPosition] = useState({x: 0.5, y: 0.5});
  const [sendError, setSendError] = useState<Error | null>(null);

  useEffect(() => {
    const opening = udp.openSocket({
      port: 0,
      onPacket() {},
      onError: setSendError,
    });
    pendingSocket.current = opening;
    return () => {
      opening.then(socket => socket.close());
    };
  }, [udp]);

  async function sendPosition(event: PointerEvent): Promise<void> {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) {
      return;
    }
    const bounds = event.currentTarget.getBoundingClientRect();
    const x = clamp((event.clientX - bounds.left) / bounds.width, 0, 1);
    const y = clamp((bounds.bottom - event.clientY) / bounds.height, 0, 1);
    const packet = encodeOscMessage({
      address: OSC_ADDRESS,
      args: [x, y].map(value => ({type: 'f', value})),
    });
    setPosition({x, y});
    const socket = await pendingSocket.current;
    socket?.send(packet, {host: LOOPBACK_HOST, port}, setSendError);
  }

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    sendPosition(event);
  }

  return (
    <StageCard
      kind="curve"
      title="OSC pad"
      address={`to ${formatAddress(port)}`}>
      <div
        className="stage-pad"
        data-testid="osc-pad"
        onPointerDown={startDrag}
        onPointerMove={sendPosition}>
        <div
          style={{left: `${position.x * 100}%`, bottom: `${position.y * 100}%`}}
        />
      </div>
      <p className="stage-detail">
        {sendError?.message ??
          `Choose “Record curve” in the Inspector, then drag here to send ${OSC_ADDRESS}.`}
      </p>
    </StageCard>
  );
}
