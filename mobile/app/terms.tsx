import type { ReactNode } from 'react'
import { LegalScreen } from '@/components/legal/legal-screen'
import { TERMS_DOCUMENT } from '@/components/legal/terms-document'

export default function TermsRoute(): ReactNode {
  return <LegalScreen {...TERMS_DOCUMENT} />
}
