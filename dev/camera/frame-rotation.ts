const FRAME_SELECTOR = 'body:has(.panel-columns) > #root'
const POINTER_EVENT_TYPES = ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const

let frameRotationDegrees = 0

/** Turns the phone frame clockwise. A window too narrow for the dev panel has no frame. */
export function setFrameRotation(rotationDegrees: number): void {
  if (rotationDegrees === frameRotationDegrees) return
  frameRotationDegrees = rotationDegrees
  document.body.style.setProperty('--frame-rotation', `${rotationDegrees}deg`)
  document.body.classList.toggle('frame-sideways', rotationDegrees % 180 !== 0)
  for (const type of POINTER_EVENT_TYPES) {
    window.addEventListener(type, convertToPortrait, { capture: true })
    window.addEventListener(type, restoreRotation)
  }
}

/**
 * react-native-gesture-handler ignores an ancestor's CSS rotation, so each pointer event is
 * dispatched with the frame unrotated and with the coordinates that it has there.
 */
function convertToPortrait(event: PointerEvent): void {
  const frame = document.querySelector<HTMLElement>(FRAME_SELECTOR)
  if (!frame || frameRotationDegrees === 0) return
  const { left, top, width, height } = frame.getBoundingClientRect()
  const [centerX, centerY] = [left + width / 2, top + height / 2]
  const { x, y } = new DOMMatrix()
    .translate(centerX, centerY)
    .rotate(-frameRotationDegrees)
    .transformPoint({ x: event.clientX - centerX, y: event.clientY - centerY })
  Object.defineProperties(event, { clientX: { value: x }, clientY: { value: y } })
  frame.style.rotate = 'none'
}

function restoreRotation(): void {
  document.querySelector<HTMLElement>(FRAME_SELECTOR)?.style.removeProperty('rotate')
}
