import type {ReactNode} from 'react';
import {Feather} from '@react-native-vector-icons/feather/static';
import {colors, cueKindIcons, deviceKindIcons, kindColors} from '@/theme';
import type {CueKind} from '@/types';
import {LOOPBACK_HOST} from '../../addresses';

interface StageCardProps {
  kind: CueKind | 'remote';
  title: string;
  /** What to type or pick in Device Setup. */
  address: ReactNode;
  children: ReactNode;
}

const ICONS = {...cueKindIcons, remote: deviceKindIcons.remote};
const ICON_COLORS = {...kindColors, remote: colors.text};

export function formatAddress(port: number): string {
  return `${LOOPBACK_HOST}:${port}`;
}

export function StageCard({kind, title, address, children}: StageCardProps) {
  return (
    <section className="stage-card" data-testid={`stage-${kind}`}>
      <div className="stage-row">
        <Feather
          name={ICONS[kind]}
          size={15}
          color={ICON_COLORS[kind]}
          aria-hidden
        />
        <h3>{title}</h3>
        <span className="stage-address">{address}</span>
      </div>
      {children}
    </section>
  );
}

/** `lines` are newest first, and undefined while the device is not listening. */
export function MessageList({lines}: {lines?: readonly string[]}) {
  if (!lines?.length) {
    return (
      <p className="stage-detail">
        {lines ? 'Nothing received yet' : 'Not listening'}
      </p>
    );
  }
  return (
    <ol className="stage-messages">
      {lines.map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ol>
  );
}
