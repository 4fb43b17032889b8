import {collectShowReferences} from '@/document/shows';
import type {SharedRecords, ShowDocument} from '@/types';

import {
  type ArrayName,
  checkTextSize,
  SHOW_FILE_FORMAT,
  SHOW_FILE_VERSION,
} from './format';

function collectRecords(
  document: ShowDocument,
  shared: SharedRecords,
): Record<ArrayName, readonly object[]> {
  const {sequenceIds, setlistIds} = document.show;
  const trackIds = sequenceIds.flatMap(id => document.sequences[id].trackIds);
  const {templateIds} = collectShowReferences(document);
  return {
    sequences: sequenceIds.map(id => document.sequences[id]),
    tracks: trackIds.map(id => document.tracks[id]),
    cues: sequenceIds.flatMap(id => document.cuesBySequenceId[id]),
    setlists: setlistIds.map(id => document.setlists[id]),
    curves: trackIds.flatMap(id => document.curvesByTrackId[id] ?? []),
    templates: templateIds.flatMap(id => shared.templates[id] ?? []),
    devices: Object.values(shared.devices).map(device => ({
      ...device,
      credential: null,
    })),
    remoteBindings: Object.values(shared.remoteBindings),
  };
}

/** One record a line, which keeps the file small and its diffs readable. */
function formatRecords(records: readonly object[]): string {
  const lines = records.map(record => `    ${JSON.stringify(record)}`);
  return lines.length === 0 ? '[]' : `[\n${lines.join(',\n')}\n  ]`;
}

/** Throws `UserError` rather than write a file too large to import. */
export function serializeShowFile(
  document: ShowDocument,
  shared: SharedRecords,
): string {
  const members = [
    `"format": "${SHOW_FILE_FORMAT}"`,
    `"version": ${SHOW_FILE_VERSION}`,
    `"show": ${JSON.stringify(document.show)}`,
    ...Object.entries(collectRecords(document, shared)).map(
      ([arrayName, records]) => `"${arrayName}": ${formatRecords(records)}`,
    ),
  ];
  const text = `{\n  ${members.join(',\n  ')}\n}\n`;
  checkTextSize(text);
  return text;
}
