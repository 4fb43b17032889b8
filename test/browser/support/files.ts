import {text} from 'node:stream/consumers';
import type {FileChooser, Locator, Page} from '@playwright/test';
import {encodeWav} from '../../../dev/sample/wav';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 440;
const PULSES_PER_SECOND = 2;

/** Taps `trigger` and answers the file picker that it opens. */
export async function chooseFile(
  trigger: Locator,
  file: ChosenFile,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.tap(),
  ]);
  await fileChooser.setFiles(file);
}

/** Imports parsed show file contents from the Library. */
export async function importShow(page: Page, showFile: object): Promise<void> {
  await chooseFile(page.getByRole('button', {name: 'Import show'}).first(), {
    name: 'show.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(showFile)),
  });
}

/** Taps `trigger` and returns the text of the file that it saves. */
export async function readDownload(trigger: Locator): Promise<string> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.tap(),
  ]);
  return text(await download.createReadStream());
}

/** A pulsing tone, for `chooseFile`. */
export function createWavFile(name: string, durationMs: number): ChosenFile {
  const samples = Float32Array.from(
    {length: (durationMs * SAMPLE_RATE_HZ) / 1000},
    (_, index) => {
      const seconds = index / SAMPLE_RATE_HZ;
      const amplitude = 1 - ((seconds * PULSES_PER_SECOND) % 1);
      return amplitude * Math.sin(2 * Math.PI * TONE_HZ * seconds);
    },
  );
  const buffer = Buffer.from(encodeWav(samples, SAMPLE_RATE_HZ));
  return {name, mimeType: 'audio/wav', buffer};
}
