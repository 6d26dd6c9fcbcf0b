/** Ids nest: `<course>.<area>.<problem>.<row>`, and `<course>.<area>.<lesson>`. */
function leading(id: string, parts: number): string {
  return id.split('.', parts).join('.');
}

export const courseIdOf = (id: string): string => leading(id, 1);

export const areaIdOf = (id: string): string => leading(id, 2);

export const problemIdOf = (questionId: string): string =>
  leading(questionId, 3);

export const rowOf = (questionId: string): number =>
  Number(questionId.split('.')[3]);

export const questionIdOf = (problemId: string, row: number): string =>
  `${problemId}.${row}`;
