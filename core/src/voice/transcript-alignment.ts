import { isContentWord, type TranscriptWord } from './transcript-words'

/** Recognizers add and drop determiners and fillers freely, so their edits only break ties. */
const NON_CONTENT_EDIT_COST = 1 / 128
/** Bounds the cost matrix when a result appends many words. */
const MAX_INSERTED_WORD_COUNT = 8

export interface Alignment {
  /**
   * For each word that repeats or revises the previous result, the index of its counterpart there.
   * The words beyond this array's length are appended speech.
   */
  previousIndices: number[]
  /** Content words that were inserted, deleted or replaced. */
  editCount: number
}

/** Aligns `previousWords` with the prefix of `words` that has the least edit distance to them. */
export function alignWords(
  previousWords: readonly TranscriptWord[],
  words: readonly TranscriptWord[]
): Alignment {
  if (previousWords.every((word, index) => word.text === words[index]?.text)) {
    return { previousIndices: previousWords.map((_, index) => index), editCount: 0 }
  }
  const candidateWords = words.slice(0, previousWords.length + MAX_INSERTED_WORD_COUNT)
  const costs = computeEditCosts(previousWords, candidateWords)
  let row = previousWords.length
  const minCost = Math.min(...costs[row])
  // On a tie the last word was replaced, as opposed to deleted and followed by new speech.
  let column = costs[row].lastIndexOf(minCost)

  const previousIndices = Array<number>(column).fill(0)
  while (row > 0 && column > 0) {
    const cost = costs[row][column]
    const [previousWord, word] = [previousWords[row - 1], words[column - 1]]
    if (cost === costs[row - 1][column - 1] + getReplacementCost(previousWord, word)) {
      previousIndices[--column] = --row
    } else if (cost === costs[row][column - 1] + getEditCost(word)) {
      // An inserted word joins the utterance of the word after it, which it may negate.
      previousIndices[--column] = Math.min(row, previousWords.length - 1)
    } else {
      row--
    }
  }
  return { previousIndices, editCount: Math.floor(minCost) }
}

/** Levenshtein matrix: a row per prefix of `previousWords`, a column per prefix of `words`. */
function computeEditCosts(
  previousWords: readonly TranscriptWord[],
  words: readonly TranscriptWord[]
): number[][] {
  const costs = [[0]]
  words.forEach((word, column) => costs[0].push(costs[0][column] + getEditCost(word)))
  previousWords.forEach((previousWord, row) => {
    const deletionCost = getEditCost(previousWord)
    const rowCosts = [costs[row][0] + deletionCost]
    words.forEach((word, column) =>
      rowCosts.push(
        Math.min(
          costs[row][column] + getReplacementCost(previousWord, word),
          costs[row][column + 1] + deletionCost,
          rowCosts[column] + getEditCost(word)
        )
      )
    )
    costs.push(rowCosts)
  })
  return costs
}

function getEditCost(word: TranscriptWord): number {
  return isContentWord(word) ? 1 : NON_CONTENT_EDIT_COST
}

function getReplacementCost(first: TranscriptWord, second: TranscriptWord): number {
  return first.text === second.text ? 0 : Math.max(getEditCost(first), getEditCost(second))
}
