/** The preview grants every permission except those listed in `?deny=camera,notifications`. */
export function isPermissionGranted(name: 'camera' | 'notifications' | 'photos'): boolean {
  return !new URLSearchParams(location.search).get('deny')?.split(',').includes(name)
}
