import {setTimeout as sleep} from 'node:timers/promises';
import type {Locator, Page} from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** A locator stands for the centre of its element. */
type TouchTarget = Locator | Point;

interface DragOptions {
  /** Time between touch-down and the first move. */
  holdMs?: number;
  stepCount?: number;
  /** Runs at the destination while the finger is still down. */
  beforeRelease?(): Promise<unknown>;
}

const FRAME_MS = 16;
const DEFAULT_STEP_COUNT = 20;
const LONG_PRESS_MS = 800;
// Longer than the velocity window of a fling, so that a drag ends at rest.
const SETTLE_MS = 120;
const PINCH_SPAN_PX = 100;

export async function getCentre(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} has no bounding box`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Real touch input, sent through the Chrome DevTools Protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
  ): Promise<void> {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  }

  async function moveFingers(
    startPoints: Point[],
    endPoints: Point[],
    {holdMs = 0, stepCount = DEFAULT_STEP_COUNT, beforeRelease}: DragOptions,
  ): Promise<void> {
    await dispatchTouch('touchStart', startPoints);
    await sleep(holdMs);
    for (let step = 1; step <= stepCount; step++) {
      const points = startPoints.map(({x, y}, index) => ({
        x: x + ((endPoints[index].x - x) * step) / stepCount,
        y: y + ((endPoints[index].y - y) * step) / stepCount,
      }));
      await Promise.all([dispatchTouch('touchMove', points), sleep(FRAME_MS)]);
    }
    await sleep(SETTLE_MS);
    await beforeRelease?.();
    await dispatchTouch('touchEnd', []);
  }

  return {
    dispatchTouch,

    async dragTo(
      source: TouchTarget,
      destination: TouchTarget,
      options: DragOptions = {},
    ) {
      const start = await getCentre(source);
      await moveFingers([start], [await getCentre(destination)], options);
    },

    async dragBy(
      source: TouchTarget,
      {x = 0, y = 0}: Partial<Point>,
      options: DragOptions = {},
    ) {
      const start = await getCentre(source);
      await moveFingers([start], [{x: start.x + x, y: start.y + y}], options);
    },

    async longPress(target: TouchTarget) {
      await dispatchTouch('touchStart', [await getCentre(target)]);
      await sleep(LONG_PRESS_MS);
      await dispatchTouch('touchEnd', []);
    },

    /** Moves two fingers horizontally about `target`. A `scale` above 1 spreads them. */
    async pinch(target: TouchTarget, scale: number, options: DragOptions = {}) {
      const {x, y} = await getCentre(target);
      const getPoints = (spanPx: number) => [
        {x: x - spanPx / 2, y},
        {x: x + spanPx / 2, y},
      ];
      const startSpanPx = PINCH_SPAN_PX / Math.min(scale, 1);
      await moveFingers(
        getPoints(startSpanPx),
        getPoints(startSpanPx * scale),
        options,
      );
    },
  };
}

export type Touchscreen = Awaited<ReturnType<typeof createTouchscreen>>;
