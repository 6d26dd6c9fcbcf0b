export interface SolutionStep {
  title: string;
  text: string;
}

export function solutionSteps(solution: string): SolutionStep[] {
  return solution
    .split(/^### /m)
    .slice(1)
    .map(step => {
      const [title, ...lines] = step.split('\n');
      return { title, text: lines.join('\n').trim() };
    });
}
