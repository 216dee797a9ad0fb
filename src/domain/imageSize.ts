interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, keeping its aspect ratio, until neither side exceeds `maxDimension`. */
export function fitWithinDimension({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
