import { clipRectToFrame, getBoundingRect } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import { useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react'
import { cameraSimulatorStore, type FileSource } from '../camera/camera-simulator-store'

/** A drag whose box has a shorter side, as a fraction of the photo, is a click. */
const MIN_BOX_EDGE = 0.03

/** Shows a local photo, on which a drag sets `subjectBox` and a click clears it. */
export function SubjectBoxEditor({ source }: { source: FileSource }): ReactNode {
  const [dragCorners, setDragCorners] = useState<NormalizedRect[] | null>(null)
  const box = dragCorners ? clipRectToFrame(getBoundingRect(dragCorners)) : source.subjectBox

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId)
    setDragCorners([getPointerRect(event)])
  }

  function endDrag(): void {
    const subjectBox = box && Math.min(box.width, box.height) >= MIN_BOX_EDGE ? box : undefined
    cameraSimulatorStore.setState({ source: { ...source, subjectBox } })
    setDragCorners(null)
  }

  return (
    <>
      <div
        style={{ position: 'relative', cursor: 'crosshair', touchAction: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={(event) =>
          dragCorners && setDragCorners([dragCorners[0], getPointerRect(event)])
        }
        onPointerUp={endDrag}>
        <img
          src={source.uri}
          alt="The opened file"
          draggable={false}
          style={{ display: 'block', width: '100%' }}
        />
        {box && <div style={getOutlineStyle(box)} />}
      </div>
      <p>Drag a box around the subject to shade or blur it apart from its background.</p>
    </>
  )
}

function getPointerRect({ currentTarget, clientX, clientY }: PointerEvent): NormalizedRect {
  const { left, top, width, height } = currentTarget.getBoundingClientRect()
  return { x: (clientX - left) / width, y: (clientY - top) / height, width: 0, height: 0 }
}

function getOutlineStyle(box: NormalizedRect): CSSProperties {
  const [left, top, width, height] = [box.x, box.y, box.width, box.height].map(
    (fraction) => `${100 * fraction}%`
  )
  return {
    position: 'absolute',
    left,
    top,
    width,
    height,
    outline: '2px solid var(--panel-primary)',
  }
}
