import { useId, type ReactElement } from 'react'

import type { MultiPolygon } from 'geojson'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import worldAtlas from 'world-atlas/countries-50m.json'

import { toPoint, type Camera, type Size } from './mapProjection'

const PHILIPPINES_ID = '608'
const LAND_COLOR = '#EEF0F2'
const SEA_COLOR = '#BFDCF2'
const PARK_COLOR = '#D5EBD3'
const GRID_ORIGIN = { lat: 14.6, lng: 121 }

/** Closer than this, the coastline is too coarse and a decorative street grid replaces it. */
const STREET_PIXELS_PER_DEGREE = 900

const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>
const philippines = feature(topology, topology.objects.countries).features.find(
  ({ id }) => id === PHILIPPINES_ID
)?.geometry as MultiPolygon

function getCoastlinePath(camera: Camera, size: Size): string {
  return philippines.coordinates
    .flat()
    .map((ring) => ring.map(([lng = 0, lat = 0]) => toPoint(camera, size, { lat, lng })))
    .map((points) => `M${points.map(({ x, y }) => `${x},${y}`).join('L')}Z`)
    .join('')
}

type PreviewMapBackgroundProps = { camera: Camera; size: Size }

export function PreviewMapBackground({ camera, size }: PreviewMapBackgroundProps): ReactElement {
  const patternId = useId()
  if (camera.pixelsPerDegree < STREET_PIXELS_PER_DEGREE) {
    return (
      <svg {...size} aria-hidden style={{ background: SEA_COLOR }}>
        <path d={getCoastlinePath(camera, size)} fill={LAND_COLOR} />
      </svg>
    )
  }
  const origin = toPoint(camera, size, GRID_ORIGIN)
  const scale = 2 ** (Math.log2(camera.pixelsPerDegree) % 1)
  return (
    <svg {...size} aria-hidden style={{ background: LAND_COLOR }}>
      <pattern
        id={patternId}
        width={360}
        height={360}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-28) scale(${scale})`}>
        <rect x={94} y={154} width={62} height={82} rx={5} fill={PARK_COLOR} />
        <path d="M0 4H360M0 150H360M4 0V360M160 0V360" stroke="white" strokeWidth={6} />
        <path
          d="M0 50H360M0 100H360M0 240H360M160 195H360M0 300H360M48 0V360M90 0V360M220 0V360M290 0V360"
          stroke="white"
          strokeWidth={2}
        />
      </pattern>
      <rect {...size} fill={`url(#${patternId})`} />
    </svg>
  )
}
