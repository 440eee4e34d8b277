import { router } from 'expo-router'

/** A screen opened by a deep link has no history, so it returns to Camera. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function returnToCamera(): void {
  router.dismissTo('/')
}

export function openGallery(): void {
  router.navigate('/gallery')
}

export function openViewer(id: string): void {
  router.navigate({ pathname: '/viewer/[id]', params: { id } })
}
