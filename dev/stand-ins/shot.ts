// The server takes a sample picture that is only resized or cropped for a copy, and raises photo_reuse.
// From another angle, and with other leaves in the wind, it is another photograph.

const LEAF_COUNT = 22;
const LEAF_COLORS = ['#4F6B3A', '#7A5230', '#A9772B'];
const MAX_TILT_RADIANS = 0.1;

/** How one photograph shows a sample picture. Both span -0.5 to 0.5 on each axis. */
export interface Shot {
  /** The picture's transform, in the order of SVG's matrix(). */
  matrix: [number, number, number, number, number, number];
  leaves: { path: string; color: string }[];
}

export function planShot(): Shot {
  const tilt = pickBetween(-MAX_TILT_RADIANS, MAX_TILT_RADIANS);
  const maxShift = 0.04;
  // At this scale or above, the tilted and shifted picture still fills the frame.
  const minScale = (1 + 2 * maxShift) * (1 + Math.abs(tilt));
  const [width, height] = [minScale * pickBetween(1, 1.08), minScale * pickBetween(1, 1.08)];
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const [x, y] = [pickBetween(-maxShift, maxShift), pickBetween(-maxShift, maxShift)];
  return {
    matrix: [width * cos, width * sin, -height * sin, height * cos, x, y],
    leaves: Array.from({ length: LEAF_COUNT }, (_, index) => ({
      path: buildLeafPath(),
      color: LEAF_COLORS[index % LEAF_COLORS.length]!,
    })),
  };
}

function buildLeafPath(): string {
  const [length, angle] = [pickBetween(0.08, 0.13), pickBetween(0, Math.PI)];
  const [dx, dy] = [length * Math.cos(angle), length * Math.sin(angle)];
  const arc = `a${length * 0.68} ${length * 0.68} 0 0 1`;
  return `M${pickBetween(-0.45, 0.45)} ${pickBetween(-0.5, 0.4)}${arc} ${dx} ${dy}${arc} ${-dx} ${-dy}z`;
}

function pickBetween(min: number, max: number): number {
  return min + Math.random() * (max - min);
}
