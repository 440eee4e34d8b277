// prettier-ignore
export const COCO_LABELS = [
  'person', 'bicycle', 'car', 'motorcycle', 'airplane', 'bus', 'train', 'truck', 'boat',
  'traffic light', 'fire hydrant', 'stop sign', 'parking meter', 'bench', 'bird', 'cat', 'dog',
  'horse', 'sheep', 'cow', 'elephant', 'bear', 'zebra', 'giraffe', 'backpack', 'umbrella',
  'handbag', 'tie', 'suitcase', 'frisbee', 'skis', 'snowboard', 'sports ball', 'kite',
  'baseball bat', 'baseball glove', 'skateboard', 'surfboard', 'tennis racket', 'bottle',
  'wine glass', 'cup', 'fork', 'knife', 'spoon', 'bowl', 'banana', 'apple', 'sandwich', 'orange',
  'broccoli', 'carrot', 'hot dog', 'pizza', 'donut', 'cake', 'chair', 'couch', 'potted plant',
  'bed', 'dining table', 'toilet', 'tv', 'laptop', 'mouse', 'remote', 'keyboard', 'cell phone',
  'microwave', 'oven', 'toaster', 'sink', 'refrigerator', 'book', 'clock', 'vase', 'scissors',
  'teddy bear', 'hair drier', 'toothbrush',
] as const

export type CocoLabel = (typeof COCO_LABELS)[number]

const VEHICLE_LABELS = sliceLabels('bicycle', 'boat')
export const NON_PET_ANIMAL_LABELS: CocoLabel[] = ['bird', ...sliceLabels('horse', 'giraffe')]
export const DRINK_LABELS = sliceLabels('bottle', 'cup')
export const FOOD_LABELS = sliceLabels('bowl', 'cake')
export const FURNITURE_LABELS: CocoLabel[] = ['chair', 'couch', 'bed', 'dining table', 'toilet']
const APPLIANCE_LABELS = sliceLabels('tv', 'refrigerator')
export const COCO_CATEGORIES = [
  ['person'],
  ['dog', 'cat'],
  FOOD_LABELS,
  DRINK_LABELS,
  [...NON_PET_ANIMAL_LABELS, ...VEHICLE_LABELS, ...FURNITURE_LABELS, ...APPLIANCE_LABELS],
  NON_PET_ANIMAL_LABELS,
  VEHICLE_LABELS,
]

/** COCO orders its labels by supercategory, so a category is a range. */
function sliceLabels(firstLabel: CocoLabel, lastLabel: CocoLabel): CocoLabel[] {
  return COCO_LABELS.slice(COCO_LABELS.indexOf(firstLabel), COCO_LABELS.indexOf(lastLabel) + 1)
}
