import type { PermissionName } from '@/lib/services/device'

type StepTexts = Record<'label' | 'title' | 'reason' | 'privacyNote', string>

export const TEXTS_BY_STEP: Record<PermissionName, StepTexts> = {
  camera: {
    label: 'Camera',
    title: 'Let Smidge see what you see.',
    reason: 'While you line up a shot, it tells you the one small change that would help most.',
    privacyNote: 'While it coaches you, small preview frames go to our server and are not kept.',
  },
  microphone: {
    label: 'Microphone',
    title: 'Hands full? Just say the word.',
    reason:
      'With the microphone, you can run the camera by voice, and Live Photos get their sound.',
    privacyNote: 'What it hears stays on this phone. Spoken tips work without it.',
  },
  speech: {
    label: 'Speech recognition',
    title: 'You say it, Smidge does it.',
    reason:
      'It turns your words into commands, so you can switch filters or shoot from across the room.',
    privacyNote: 'Your phone works out the words itself. Your voice is never uploaded.',
  },
  photoLibrary: {
    label: 'Photo library',
    title: 'Keep all your photos together.',
    reason: 'With Premium or Elite, a copy of each photo you take goes straight to your library.',
    privacyNote: 'Smidge only adds and removes its own photos. It never opens the rest.',
  },
}
