export type StepDirection = 1 | -1

export const EXPOSURE_STEP_EV = 0.3
export const EXPOSURE_DRAG_PX_PER_EV = 100

const ZOOM_STOPS = [0.5, 0.7, 1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]

/** The next stop past the displayed `zoomFactor`, so that every step changes the readout. */
export function getNextZoomStop(zoomFactor: number, direction: StepDirection): number {
  const stops = ZOOM_STOPS.filter((stop) => (stop - roundToTenth(zoomFactor)) * direction > 0)
  return stops.at(direction === 1 ? 0 : -1) ?? zoomFactor
}

/** The readouts' precision. Never returns -0. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10 + 0
}
