import { readFile } from 'node:fs/promises'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import { readManifest, type ManifestEntry } from '../dataset-manifest'

export interface HeadLabel {
  file: string
  species: string
  box: NormalizedRect
}

/** The `scenes` set, and the photos of other sets that scene-types.csv gives a scene type. */
export async function readSceneEntries(datasetDirectory: string): Promise<ManifestEntry[]> {
  const rows = await readLabelRows('scene-types.csv')
  return (await readManifest(datasetDirectory)).flatMap((entry) => {
    if (entry.set === 'scenes') return [entry]
    return rows.filter(([file]) => file === entry.file).map(([, label]) => ({ ...entry, label }))
  })
}

/** One for each animal's head in the training photos. */
export async function readHeadLabels(): Promise<HeadLabel[]> {
  return (await readLabelRows('animal-heads.csv')).map(([file, species, ...numbers]) => {
    const [x, y, width, height] = numbers.map(Number)
    return { file, species, box: { x, y, width, height } }
  })
}

/** The files are model-labeled, and no field in them is quoted. */
async function readLabelRows(fileName: string): Promise<string[][]> {
  const [, ...rows] = (await readFile(new URL(fileName, import.meta.url), 'utf8'))
    .trim()
    .split(/\r?\n/)
  return rows.map((row) => row.split(','))
}
