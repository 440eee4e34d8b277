export interface LegalDocument {
  title: string
  headline: string
  summaryPoints: string[]
  sections: { heading: string; paragraphs: string[] }[]
}
