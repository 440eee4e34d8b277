import { useState, type CSSProperties, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { cameraSimulatorStore, selectPhotoFile } from '../camera/camera-simulator-store'
import { SAMPLE_SCENE_IDS, SAMPLE_SCENES } from '../camera/optics/scenes'
import { getSamplePhotoUri } from '../camera/sample-photo-assets'
import { SubjectBoxEditor } from './subject-box-editor'

const SELECTED_STYLE: CSSProperties = { boxShadow: '0 0 0 2px var(--panel-primary)' }

export function CameraSourcePicker(): ReactNode {
  const source = useStore(cameraSimulatorStore, (state) => state.source)
  const [fileError, setFileError] = useState<string | null>(null)

  function openFile(input: HTMLInputElement): void {
    const file = input.files?.[0]
    if (!file) return
    // Without this, choosing the same file again fires no change event.
    input.value = ''
    setFileError(null)
    selectPhotoFile(file).catch(() =>
      setFileError(`The browser cannot decode ${file.name}. Choose a JPEG, PNG or WebP image.`)
    )
  }

  return (
    <>
      <div style={{ display: 'grid', gridTemplateColumns: 'repeat(4, 1fr)', gap: 6 }}>
        {SAMPLE_SCENE_IDS.map((sceneId) => {
          const isSelected = source.kind === 'sample' && source.sceneId === sceneId
          return (
            <button
              key={sceneId}
              title={SAMPLE_SCENES[sceneId].title}
              aria-pressed={isSelected}
              style={{ padding: 0, overflow: 'hidden', ...(isSelected && SELECTED_STYLE) }}
              onClick={() =>
                cameraSimulatorStore.setState({ source: { kind: 'sample', sceneId } })
              }>
              <img
                src={getSamplePhotoUri(sceneId)}
                alt={SAMPLE_SCENES[sceneId].title}
                decoding="async"
                style={{ width: '100%', aspectRatio: '4 / 3', objectFit: 'cover' }}
              />
            </button>
          )
        })}
      </div>
      <button
        aria-pressed={source.kind === 'webcam'}
        style={source.kind === 'webcam' ? SELECTED_STYLE : undefined}
        onClick={() => cameraSimulatorStore.setState({ source: { kind: 'webcam' } })}>
        Webcam
      </button>
      <label>
        <span>Local photo</span>
        <input
          type="file"
          accept="image/*"
          style={{ width: 96, color: 'transparent' }}
          onChange={(event) => openFile(event.target)}
        />
      </label>
      {source.kind === 'file' && <SubjectBoxEditor source={source} />}
      {fileError && <p role="alert">{fileError}</p>}
    </>
  )
}
