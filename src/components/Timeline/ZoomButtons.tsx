import {AppButton} from '@/components/AppButton';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';

interface ZoomButtonsProps {
  viewport: TimeViewport;
  /** The time to zoom around, if it is in view. */
  getFocusMs(): number;
}

const ZOOM_FACTOR = 2;

export function ZoomButtons({viewport, getFocusMs}: ZoomButtonsProps) {
  function zoomBy(factor: number): void {
    const focusX = viewport.getX(getFocusMs());
    const isInView = focusX >= 0 && focusX <= viewport.width;
    viewport.zoomBy(isInView ? focusX : viewport.width / 2, factor);
  }

  return (
    <>
      <AppButton
        label="Zoom out"
        icon="zoom-out"
        isIconOnly
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <AppButton
        label="Zoom in"
        icon="zoom-in"
        isIconOnly
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </>
  );
}
