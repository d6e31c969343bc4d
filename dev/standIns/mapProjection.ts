import type { Bounds, Coordinate } from '@/lib/device/mapView'
import { getCenter, getSpan } from '@/utils/geo'

export type Size = { width: number; height: number }
export type Point = { x: number; y: number }

/** An equirectangular view, which near the equator is within 5% of a phone map's. */
export type Camera = Coordinate & { pixelsPerDegree: number }

const MIN_PIXELS_PER_DEGREE = 20
const MAX_PIXELS_PER_DEGREE = 1_000_000

export function zoomCamera(camera: Camera, factor: number): Camera {
  const scale = Math.max(camera.pixelsPerDegree * factor, MIN_PIXELS_PER_DEGREE)
  return { ...camera, pixelsPerDegree: Math.min(scale, MAX_PIXELS_PER_DEGREE) }
}

export function fitCamera(bounds: Bounds, { width, height }: Size): Camera {
  const span = getSpan(bounds)
  const camera = { ...getCenter(bounds), pixelsPerDegree: 1 }
  return zoomCamera(camera, Math.min(width / span.lng, height / span.lat))
}

export function toPoint(camera: Camera, size: Size, { lat, lng }: Coordinate): Point {
  return {
    x: size.width / 2 + (lng - camera.lng) * camera.pixelsPerDegree,
    y: size.height / 2 - (lat - camera.lat) * camera.pixelsPerDegree
  }
}

export function toCoordinate(camera: Camera, size: Size, { x, y }: Point): Coordinate {
  return {
    lat: camera.lat - (y - size.height / 2) / camera.pixelsPerDegree,
    lng: camera.lng + (x - size.width / 2) / camera.pixelsPerDegree
  }
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const { lat: north, lng: west } = toCoordinate(camera, size, { x: 0, y: 0 })
  const { lat: south, lng: east } = toCoordinate(camera, size, { x: size.width, y: size.height })
  return { north, south, east, west }
}
