import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { lockStateStore } from '../fakes/fake-device'
import { photoFilesStore } from '../fakes/fake-photo-file-store'
import { photoLibraryStore, removeLibraryAsset, shareStore } from '../fakes/fake-photo-library'
import { imageProcessorStore } from '../fakes/worker-image-services'
import { PanelSection, SelectControl, ToggleControl } from './controls'

export function PhotosSection(): ReactNode {
  const { isLocked, isUnlockAccepted } = useStore(lockStateStore)
  const { assets, deleteAnswer } = useStore(photoLibraryStore)
  const sharedItem = useStore(shareStore).sharedItems.at(-1)
  return (
    <PanelSection title="Photos and lock">
      <ToggleControl
        label="Phone locked"
        value={isLocked}
        onChange={(value) => lockStateStore.setState({ isLocked: value })}
      />
      <ToggleControl
        label="Unlock prompts succeed"
        value={isUnlockAccepted}
        onChange={(value) => lockStateStore.setState({ isUnlockAccepted: value })}
      />
      <ToggleControl
        label="Storage full"
        value={useStore(photoFilesStore).isDiskFull}
        onChange={(isDiskFull) => photoFilesStore.setState({ isDiskFull })}
      />
      <ToggleControl
        label="Saved photos can be filtered"
        value={useStore(imageProcessorStore).hasHeadlessGl}
        onChange={(hasHeadlessGl) => imageProcessorStore.setState({ hasHeadlessGl })}
      />
      <SelectControl
        label="Answer to library deletions"
        options={['accept', 'refuse', 'ask', 'ignore']}
        value={deleteAnswer}
        onChange={(value) => photoLibraryStore.setState({ deleteAnswer: value })}
      />
      <p>
        {assets.length === 0
          ? 'The system library is empty. A paid plan saves to it.'
          : `${assets.length} in the system library. Click one to delete it there.`}
      </p>
      <div className="panel-row">
        {assets.map(({ id, previewUri, isLive }) => (
          <button key={id} style={{ padding: 2 }} onClick={() => removeLibraryAsset(id)}>
            <img src={previewUri} alt="Library asset" />
            {isLive && 'Live'}
          </button>
        ))}
      </div>
      {sharedItem && (
        <p className="panel-row">
          Last shared:
          <a href={sharedItem.imageUri} download="photo.jpg">
            <u>photo</u>
          </a>
          {sharedItem.movieUri && (
            <a href={sharedItem.movieUri} download="movie">
              <u>movie</u>
            </a>
          )}
        </p>
      )}
    </PanelSection>
  )
}
