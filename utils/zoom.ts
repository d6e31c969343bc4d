export type Size = { width: number; height: number }

const MAX_ZOOM_SCALE = 4

export function clampScale(scale: number): number {
  'worklet'
  return Math.min(Math.max(scale, 1), MAX_ZOOM_SCALE)
}

/** Returns the size of `content` scaled to fit inside `frame`. */
export function getContainedSize(content: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / content.width, frame.height / content.height)
  return { width: content.width * ratio, height: content.height * ratio }
}

/** Returns how far centred content can move along one axis before it uncovers the frame. */
export function getMaxOffset(contentLength: number, frameLength: number, scale: number): number {
  'worklet'
  return Math.max(contentLength * scale - frameLength, 0) / 2
}

/**
 * Returns the offset that keeps the content at `focus` in place while its scale is multiplied by
 * `ratio`. `offset` and `focus` are measured from the centre of the frame.
 */
export function getFocusedOffset(offset: number, focus: number, ratio: number): number {
  'worklet'
  return focus - (focus - offset) * ratio
}
