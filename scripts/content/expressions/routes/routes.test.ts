import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluate, scopeOf } from '..';

const run = (expression: string) => evaluate(expression, scopeOf({ a: '3' }));

function check(cases: Record<string, number | boolean>): void {
  const misses = Object.entries(cases)
    .map(([expression, wanted]) => ({
      expression,
      wanted,
      got: run(expression),
    }))
    .filter(({ wanted, got }) => {
      const isClose =
        typeof got === 'number' && Math.abs(got / Number(wanted) - 1) < 2e-7;
      return !(got === wanted || Object.is(got, wanted) || isClose);
    });
  assert.deepEqual(misses, []);
}

test('near is relative, except beside an exact zero', () => {
  check({
    'near(1.6e-19, 3.2e-19)': false,
    'near(1e20, 1e20 + 1e12)': true,
    'near(sin(pi), 0)': true,
    'near(1e-6, 0)': false,
    'near(Infinity, 5)': false,
    'near([1, 2i], [1, sqrt(-4)])': true,
    'near([1, 2], [1, 2, 3])': false,
  });
});

test('integrate copes with kinks, jumps, singular ends and infinite limits', () => {
  check({
    'integrate(speed(t) = 24 - a*t, 3, 0)': -58.5,
    'integrate("abs(x - 0.001)", 0, 1)': 0.499001,
    'integrate("floor(x)", 0, 5.5)': 12.5,
    'integrate("sin(x)", 0, 2*pi)': 0,
    'integrate("sin(120*pi*x)^2", 0, 1)': 0.5,
    'integrate("sqrt(2 - x^2)", -sqrt(2), sqrt(2))': Math.PI,
    'integrate("1/sqrt(1 - x^2)", -1, 1)': Math.PI,
    'integrate("log(x)", 0, 1)': -1,
    'integrate("(x^2 - 1)/(x - 1)", 0, 2)': 4,
    'integrate("exp(-x/1e-9)", 0, Infinity)': 1e-9,
    'integrate("x^-1.5", 1, Infinity)': 2,
    'integrate("x^3/(exp(x) - 1)", 0, Infinity)': Math.PI ** 4 / 15,
    'integrate("exp(-(x - 500)^2/100)", -Infinity, Infinity)':
      10 * Math.sqrt(Math.PI),
    'integrate(f(x) = integrate(g(y) = integrate(h(z) = 1, 0, y), 0, x), 0, 1)':
      1 / 6,
    'integrate(f(x) = integrate(g(y) = 1, 0, sqrt(1 - x^2)), -1, 1)':
      Math.PI / 2,
  });
});

test('an integral that diverges or leaves the domain is NaN', () => {
  check({
    'integrate("1/x", 1, Infinity)': NaN,
    'integrate("1/x", -1, 1)': NaN,
    'integrate("1/(1 - x)", 0, 1)': NaN,
    'integrate("1/x^2", -1, 2)': NaN,
    'integrate("sqrt(x)", -1, 2)': NaN,
  });
});

test('slope finds its own step at any scale', () => {
  check({
    'slope("x^3", 0)': 0,
    'slope("5", 2)': 0,
    'slope("x^2 - 14*x + 49", 7)': 0,
    'slope("(x - 2)^2 + 7", 2)': 0,
    'slope("log(x)", 0.001)': 1000,
    'slope("1/x^2", 1e-10)': -2e30,
    'slope("1/x", 7e6)': -1 / 49e12,
    'slope("exp(-x/1e-6)", 0)': -1e6,
    'slope("sin(120*pi*x)", 2)': 120 * Math.PI,
    'slope("abs(x)", 0.01)': 1,
    'slope("sqrt(x)", 4, 2)': -1 / 32,
    'slope("exp(2*x)", 0, 3)': 8,
    'slope("cos(x)", 0, 4)': 1,
    'slope("sqrt(x)", -1)': NaN,
  });
});

test('limit handles holes, sides, infinity and slow approaches', () => {
  check({
    'limit("(x^2 - 9)/(x - 3)", 3)': 6,
    'limit("(x - sin(x))/x^3", 0)': 1 / 6,
    'limit("(1 - cos(7*x))/x^2", 0)': 24.5,
    'limit("(exp(x) - 1 - x)/x^2", 0)': 0.5,
    'limit("(sqrt(x + 25) - 5)/x", 0)': 0.1,
    'limit("1/log(x) - 1/(x - 1)", 1)': 0.5,
    'limit("x*log(x)", 0, "right")': 0,
    'limit("x^x", 0, 1)': 1,
    'limit("sqrt(x - 2)", 2, 1)': 0,
    'limit("(2*x + sin(x))/x", Infinity)': 2,
    'limit("x*sin(5/x)", 0)': 0,
    'limit("abs(x)/x", 0, "left")': -1,
    'limit("(1 + a/x)^x", Infinity)': Math.exp(3),
    'limit("sqrt(x^2 + 6*x) + x", -Infinity)': -3,
    'limit("log(x)/sqrt(x)", Infinity)': 0,
    'limit("exp(x)/(2*exp(x) + 1)", Infinity)': 0.5,
    'limit("x^3/exp(x)", Infinity)': 0,
    'limit("1/(x - 2)^2", 2)': Infinity,
    'limit("log(x)", 0, 1)': -Infinity,
    'limit("exp(x)/x", Infinity)': Infinity,
    'limit("abs(x)/x", 0)': NaN,
    'limit("1/x", 0)': NaN,
    'limit("sin(1/x)", 0)': NaN,
  });
});

test('searches pass over poles and find peaks at kinks and ends', () => {
  check({
    'root("tan(x)", 1, 4)': Math.PI,
    'root("x - 1.6e-19", 0, 1)': 1.6e-19,
    'root("log(x) + 9", 0, 5)': Math.exp(-9),
    'root("x^2 + 1", -3, 3)': NaN,
    'argmax("x*exp(-x/a)", 0, 50)': 3,
    'argmax("5 - x^2", -1, 2.3)': 0,
    'argmax("x^3 - 3*x", -2, 2.5)': 2.5,
    'argmin("abs(x - pi)", 0, 9)': Math.PI,
  });
});

test('stepping works on numbers and lists at any scale', () => {
  check({
    'iterate(f(p) = [p[2], p[1] + p[2]], [0, 1], 10)[1]': 55,
    'iterate("a*x", 2, 2)': 18,
    'sumOf("x", 3, 1)': 0,
    'ode("-y", 0, 1, 30)': Math.exp(-30),
    'ode("t < 1 ? 0 : 1 - y", 0, 0, 2)': 1 - Math.exp(-1),
    'ode("y^2", 0, 1, 2)': NaN,
    'ode("a", 0, 0, 2)': 6,
    'ode("t*y", 1, 1, 0)': Math.exp(-0.5),
    'ode(f(t, q) = (1e-9 - q)/1e-6, 0, 0, 2e-6)': 1e-9 * (1 - Math.exp(-2)),
    'ode(f(t, y) = [y[2], -y[1]], 0, [1, 0], 10)[1]': Math.cos(10),
  });
});

test('sameFn and everywhere reject near misses', () => {
  check({
    'sameFn("2*a*x", d(x) = slope(f(t) = a*t^2, x))': true,
    'sameFn("a*x", d(x) = slope(f(t) = a*t^2, x))': false,
    'sameFn("1/x", d(x) = slope("log(x)", x))': true,
    'sameFn("-a*exp(-a*x)", d(x) = slope("5 + exp(-a*x)", x))': true,
    'sameFn("log(x)", F(x) = integrate("1/x", 1, x))': true,
    'sameFn("abs(x)", "x")': false,
    'sameFn("abs(x)", "x", 0, 4)': true,
    'sameFn("1e-19*x", "2e-19*x")': false,
    'sameFn(0, "sin(x)^2 + cos(x)^2 - 1")': true,
    'everywhere("(x < 2.5) == (x <= 2.5)", -7, 7.3)': false,
  });
});

test('degrees and distributions hold at their edges', () => {
  check({
    'cosd(270)': 0,
    'normalInv(normalCdf(130, 100, 15), 100, 15)': 130,
    'binomialCdf(2000, 2000, 0.3)': 1,
    'binomialPmf(0, 5, 0)': 1,
    'parallel(0, 5)': 0,
    'near(parallel(2, 2i), 1 + i)': true,
  });
});

test('circuit solves sources, impedances, op-amps and dependent sources', () => {
  const driving = (part: string) =>
    `circuit([["V",1,0,2], ["R",1,0,4], ${part}, ["R",2,0,10]]).v[2]`;
  check({
    'circuit([["V",1,0,12], ["R",1,2,4], ["R",2,0,4], ["I",0,2,1]]).v[2]': 8,
    'near(circuit([["V",1,0,25], ["Z",1,0,3+4i]]).i, [-3+4i, 3-4i])': true,
    'circuit([["V",1,0,1], ["R",1,2,1e3], ["R",2,3,5e6], ["OPAMP",0,2,3]]).v[3]':
      -5000,
    [driving('["VCVS",2,0,1,0,3]')]: 6,
    [driving('["VCCS",0,2,1,0,3]')]: 60,
    [driving('["CCVS",2,0,2,3]')]: 1.5,
    [driving('["CCCS",0,2,2,3]')]: 15,
  });
});

test('circuit refuses a netlist that has no single solution', () => {
  assert.throws(
    () => run('circuit([["V",1,0,1], ["R",1,0,1], ["R",2,3,1]])'),
    /floating/,
  );
  assert.throws(
    () => run('circuit([["V",2,0,1], ["R",2,0,1]])'),
    /without gaps/,
  );
  assert.throws(() => run('circuit([["R",1,0]])'), /ohms/);
});
