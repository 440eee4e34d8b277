import { describe, expect, it } from 'vitest'
import { readSource } from './source-parser'

const CAMERA_VIEW_PATH = 'expo-camera/android/src/main/java/expo/modules/camera/ExpoCameraView.kt'

function readLibrarySource(filePath) {
  return readSource(`../node_modules/${filePath}`)
}

function readKotlinFunction(filePath, functionName) {
  return new RegExp(`fun ${functionName}\\(.*?\\n  }`, 's').exec(readLibrarySource(filePath))?.[0]
}

// These fail when an upgrade changes the source that TextureDetacher was derived from.
describe('TextureDetacher', () => {
  it('clears the only SurfaceTexture that ExpoCameraView releases', () => {
    expect(readKotlinFunction(CAMERA_VIEW_PATH, 'setPreviewTexture')).toContain(
      'glSurfaceTexture = surfaceTexture'
    )
    expect(readLibrarySource(CAMERA_VIEW_PATH).match(/\w*Texture\??\.release\(/g)).toEqual([
      'glSurfaceTexture?.release(',
    ])
  })

  it('causes no rebind, because cleanupCamera cancels the posted coroutine', () => {
    expect(readLibrarySource(CAMERA_VIEW_PATH)).toMatch(/CoroutineScope\(\s*Dispatchers\.Main \+/)
    expect(readKotlinFunction(CAMERA_VIEW_PATH, 'setPreviewTexture')).toMatch(
      /scope\.launch {\s*createCamera\(\)/
    )
    expect(readKotlinFunction(CAMERA_VIEW_PATH, 'cleanupCamera')).toMatch(
      /cancelCoroutineScope\(\).*glSurfaceTexture\?\.release/s
    )
  })

  it('runs before cleanupCamera, because React Native orders removals before deletions', () => {
    const source = readLibrarySource(
      'react-native/ReactCommon/react/renderer/mounting/Differentiator.cpp'
    )
    expect(source.match(/(remove|delete)(?=Mutations\.r?begin\()/g)).toEqual(['remove', 'delete'])
  })
})
