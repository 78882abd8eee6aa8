export function describeSteps(steps) {
  return steps.map(step => step.name).join(' → ');
}
