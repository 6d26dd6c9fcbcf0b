export type Point = [x: number, y: number];

function pairs(values: number[]): Point[] {
  return values.flatMap((x, at): Point[] =>
    at % 2 === 0 ? [[x, values[at + 1]]] : [],
  );
}

/** Scales path data about its origin, to whole numbers. */
export function scaleOutline(path: string, factor: number): string {
  return path.replace(/[\d.]+/g, value =>
    String(Math.round(Number(value) * factor)),
  );
}

/** Moves every point of a glyph, spelling out the points that shorthands imply. */
export function mapOutline(
  path: string,
  move: (point: Point) => Point,
): string {
  let pen: Point = [0, 0];
  let control = pen;

  function draw(command: string, points: Point[]): string {
    pen = points[points.length - 1];
    control = command === 'Q' ? points[points.length - 2] : pen;
    return command + points.flatMap(move).map(Math.round).join(' ');
  }

  return path.replace(
    /([a-y])([^a-z]*)/gi,
    (_, command: string, rest: string) => {
      const values = (rest.match(/-?[\d.]+/g) ?? []).map(Number);
      switch (command) {
        case 'H':
          return draw(
            'L',
            values.map(x => [x, pen[1]]),
          );
        case 'V':
          return draw(
            'L',
            values.map(y => [pen[0], y]),
          );
        case 'T':
          return pairs(values)
            .map(end =>
              draw('Q', [
                [2 * pen[0] - control[0], 2 * pen[1] - control[1]],
                end,
              ]),
            )
            .join('');
        default:
          return draw(command, pairs(values));
      }
    },
  );
}
