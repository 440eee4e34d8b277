/**
 * Runs in the page. Lists clipped text, split words, overlaps and small touch targets in the top
 * dialog or screen. Elements inside `overlapSelector` may overlap others.
 */
export function findLayoutFaults(overlapSelector?: string): string[] {
  const MIN_TARGET_SIZE_PX = 44
  const TOLERANCE_PX = 1
  const CONTROL_SELECTOR = 'button, input, textarea, [role=radio], [role=switch], [role=slider]'
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const

  const root = document.querySelector('[role=dialog]') ?? document.body
  const elements = [...root.querySelectorAll('*')].filter((element) =>
    element.checkVisibility({ opacityProperty: true })
  )
  const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR))
  const panels = elements.filter((element) => element.matches('[role=status], [role=region]'))
  const texts = elements.filter((element) => listTextNodes(element).length > 0)

  return [
    ...texts.filter(isTruncated).map((element) => `truncated: ${getName(element)}`),
    ...[...texts, ...controls].filter(isClipped).map((element) => `clipped: ${getName(element)}`),
    ...controls.filter(isUndersized).map((element) => `small target: ${getName(element)}`),
    ...texts.flatMap(listTextNodes).flatMap(findSplitWords),
    ...findOverlaps(texts),
    ...findOverlaps([...controls, ...panels]),
  ]

  function getName(element: Element): string {
    return element.ariaLabel ?? element.textContent
  }

  function listTextNodes(element: Element): Text[] {
    return [...element.childNodes].filter((node) => node instanceof Text)
  }

  function listAncestors({ parentElement }: Element): Element[] {
    return parentElement ? [parentElement, ...listAncestors(parentElement)] : []
  }

  function isTruncated(element: Element): boolean {
    return element.scrollWidth > element.clientWidth + TOLERANCE_PX
  }

  function isUndersized(element: Element): boolean {
    const { width, height } = element.getBoundingClientRect()
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE_PX
  }

  function isClipped(element: Element): boolean {
    const box = element.getBoundingClientRect()
    return AXES.some(({ start, end, overflow }) => {
      for (const ancestor of listAncestors(element)) {
        const overflowMode = getComputedStyle(ancestor)[overflow]
        if (overflowMode === 'visible') continue
        if (overflowMode !== 'hidden') return false
        const clipBox = ancestor.getBoundingClientRect()
        const excessPx = Math.max(clipBox[start] - box[start], box[end] - clipBox[end])
        if (excessPx > TOLERANCE_PX) return true
      }
      return false
    })
  }

  /** An e-mail address can be wider than the screen, so it may break anywhere. */
  function findSplitWords(node: Text): string[] {
    const range = document.createRange()
    return [...node.data.matchAll(/\S+@\S+|[\p{L}’]+/gu)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      return range.getClientRects().length > 1 && !word.includes('@') ? `split word: ${word}` : []
    })
  }

  function findOverlaps(candidates: Element[]): string[] {
    return candidates
      .filter((element) => !overlapSelector || !element.closest(overlapSelector))
      .flatMap((first, index, checkedElements) =>
        checkedElements
          .slice(index + 1)
          .filter((second) => isOverlapping(first, second))
          .map((second) => `overlap: ${getName(first)} and ${getName(second)}`)
      )
  }

  /** Compares only the parts that are scrolled into view. */
  function isOverlapping(first: Element, second: Element): boolean {
    if (first.contains(second) || second.contains(first)) return false
    if (!hasCommonArea([first, second])) return false
    const clippingAncestors = [first, second]
      .flatMap(listAncestors)
      .filter((ancestor) => getComputedStyle(ancestor).overflow !== 'visible')
    return hasCommonArea([first, second, ...clippingAncestors])
  }

  function hasCommonArea(group: Element[]): boolean {
    const boxes = group.map((element) => element.getBoundingClientRect())
    return AXES.every(
      ({ start, end }) =>
        Math.min(...boxes.map((box) => box[end])) - Math.max(...boxes.map((box) => box[start])) >
        TOLERANCE_PX
    )
  }
}
