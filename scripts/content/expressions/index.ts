export { evaluate, namesIn } from './evaluate';
export { fill } from './fill';
export { sameValue } from './sameValue';
export { extend, scopeOf, type Row, type Scope } from './scope';
