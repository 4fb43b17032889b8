export interface LiveFontSizes {
  currentName: number;
  standbyName: number;
  timer: number;
  /** The width that the sizes were computed for. */
  width: number;
}

interface LiveFontOptions {
  nameScale: number;
  timerScale: number;
  width: number;
  height: number;
}

const LINE_HEIGHT_EM = 1.22;
const CHARACTER_WIDTH_EM = 0.6;

/** Height of the captions, progress bar, padding and note, which do not scale. */
const FIXED_HEIGHT_PX = 170;
/** Width of both timers side by side, in font sizes. */
const TIMERS_WIDTH_EM = 9;

/** Applies the two scales (percent), then shrinks the text if it would not fit. */
export function getLiveFontSizes(options: LiveFontOptions): LiveFontSizes {
  const {nameScale, timerScale, width, height} = options;
  const unitPx = Math.min(height, width * 0.6) / 100;
  const currentName = 17 * unitPx * (nameScale / 100);
  const standbyName = 9 * unitPx * (nameScale / 100);
  const timer = Math.min(
    9 * unitPx * (timerScale / 100),
    width / TIMERS_WIDTH_EM,
  );
  const textHeight = (currentName + standbyName + timer) * LINE_HEIGHT_EM;
  const availableHeight = Math.max(height / 4, height - FIXED_HEIGHT_PX);
  const fitRatio = Math.min(1, availableHeight / textHeight);
  return {
    currentName: currentName * fitRatio,
    standbyName: standbyName * fitRatio,
    timer: timer * fitRatio,
    width,
  };
}

/** Shrinks a long name to as little as half of `fullSize`. Its line keeps its height. */
export function getNameStyle(name: string, fullSize: number, width: number) {
  const fittingSize = width / (name.length * CHARACTER_WIDTH_EM);
  return {
    fontSize: Math.max(fullSize / 2, Math.min(fullSize, fittingSize)),
    lineHeight: fullSize * LINE_HEIGHT_EM,
  };
}
