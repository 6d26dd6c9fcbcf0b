import { atLine, sourceLines } from '../lines';
import { svgDocument } from '../svg';
import { checkConnections } from './connections';
import { layOut } from './layout';
import { parsePart } from './parse';

/** Draws a schematic from lines of `part x,y x,y label [options]`. */
export function drawCircuit(source: string): string {
  const parts = sourceLines(source).map(line =>
    atLine(line, () => parsePart(line)),
  );
  checkConnections(parts);
  return svgDocument(layOut(parts));
}
