import type { ReactNode } from 'react'
import { LegalScreen } from '@/components/legal/legal-screen'
import { PRIVACY_DOCUMENT } from '@/components/legal/privacy-document'

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen {...PRIVACY_DOCUMENT} />
}
