/** A line of print. Lengths are shares of the box around all of the piece's print, seen the right way up. */
export interface Line {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  left: number;
  right: number;
  /** Of its middle. */
  y: number;
  height: number;
}

export interface Reading {
  /** From the top down. */
  lines: Line[];
  /** The quarter turns clockwise that bring the piece the right way up. */
  turns: number;
}
