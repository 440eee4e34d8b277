import { CLASSIFIER_FILE_NAMES } from '../src/analysis/models/vision-models'
import { createAnimalSamples } from './training/animal-samples'
import { selectClassifier } from './training/cross-validation'
import { trainClassifiers } from './training/train-classifiers'

const SPECIES_GROUP_SCALES = { ssdShallow: 1, ssdMiddle: 1, ssdDeep: 1, ssdClasses: 4 }

await trainClassifiers(CLASSIFIER_FILE_NAMES.animal, async (models, datasetDirectory) => {
  const { species, bodyPart } = await createAnimalSamples(models, datasetDirectory)
  if (bodyPart.length === 0) throw new Error('No photo of the manifest is in animal-heads.csv')
  return {
    species: selectClassifier(species, SPECIES_GROUP_SCALES),
    bodyPart: selectClassifier(bodyPart, { activations: 1 }),
  }
})
