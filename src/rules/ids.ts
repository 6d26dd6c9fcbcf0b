/** Ids nest: `<course>.<area>.<problem>.<row>`, and `<course>.<area>.<lesson>`. */
function leading(id: string, parts: number): string {
  let end = -1;
  for (let part = 0; part < parts; part++) {
    end = id.indexOf('.', end + 1);
    if (end < 0) {
      return id;
    }
  }
  return id.slice(0, end);
}

export const courseIdOf = (id: string): string => leading(id, 1);

export const areaIdOf = (id: string): string => leading(id, 2);

export const problemIdOf = (questionId: string): string =>
  leading(questionId, 3);

export const rowOf = (questionId: string): number =>
  Number(questionId.slice(questionId.lastIndexOf('.') + 1) || NaN);

export const questionIdOf = (problemId: string, row: number): string =>
  `${problemId}.${row}`;
