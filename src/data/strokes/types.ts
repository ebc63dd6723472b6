/** The side of the square that stroke coordinates lie in. The origin is its top left corner. */
export const GRID_SIZE = 1024;

export type Point = [x: number, y: number];

export interface Stroke {
  /** The SVG path of the stroke's shape. */
  outline: string;
  /** The center line, in the direction of writing. */
  median: Point[];
}

/** A content file: the strokes of each character, in writing order. */
export type StrokeShard = Record<string, Stroke[]>;
