import { Asset } from 'expo-asset'
import type { SampleSceneId } from './optics/scenes'

const PHOTO_MODULES: Record<SampleSceneId, number> = {
  'document-notebook': require('../sample-photos/document-notebook.jpg'),
  'food-citrus': require('../sample-photos/food-citrus.jpg'),
  'food-fig': require('../sample-photos/food-fig.jpg'),
  'landscape-horizon': require('../sample-photos/landscape-horizon.jpg'),
  'landscape-lake': require('../sample-photos/landscape-lake.jpg'),
  'night-city': require('../sample-photos/night-city.jpg'),
  'object-drum': require('../sample-photos/object-drum.jpg'),
  'person-full-body': require('../sample-photos/person-full-body.jpg'),
  'person-group': require('../sample-photos/person-group.jpg'),
  'person-portrait': require('../sample-photos/person-portrait.jpg'),
  'pet-dog-with-people': require('../sample-photos/pet-dog-with-people.jpg'),
  'pet-dog': require('../sample-photos/pet-dog.jpg'),
}

export function getSamplePhotoUri(sceneId: SampleSceneId): string {
  return Asset.fromModule(PHOTO_MODULES[sceneId]).uri
}
