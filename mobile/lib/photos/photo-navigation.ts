import { router } from 'expo-router'

export function openGallery(): void {
  router.navigate('/gallery')
}

export function openViewer(id: string): void {
  router.navigate({ pathname: '/viewer/[id]', params: { id } })
}
