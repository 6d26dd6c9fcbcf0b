import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCode } from '.';

const python = (source: string) => runCode('python', source);
const sql = (source: string) => runCode('sql', source);

test('Python gives its output, even a last line with no line break', async () => {
  assert.equal(await python('print(2 ** 5)\nprint("é", end="")'), '32\né');
});

test('an uncaught exception becomes the last line', async () => {
  assert.equal(await python('print(1, end="")\n1 / 0'), '1\nZeroDivisionError');
  assert.equal(await python('x = ('), 'SyntaxError');
  assert.equal(await python('def f(): f()\nf()'), 'RecursionError');
  assert.equal(await python('input()'), 'EOFError');
});

test('a Python run sees neither the names nor the files of the last', async () => {
  await python('x = 1\nopen("note.txt", "w").write("hi")');
  assert.equal(
    await python('import os\nprint(os.listdir(), __name__)\nx'),
    '[] __main__\nNameError',
  );
});

test('an endless loop is stopped, even one that catches everything', async () => {
  await assert.rejects(
    python('while True:\n  try:\n    while True: pass\n  except: pass'),
    /endless loop/,
  );
  assert.equal(
    await python('print(sum(n for n in range(100000)))'),
    '4999950000\n',
  );
});

test('SQL gives the rows of its last query', async () => {
  const table =
    "CREATE TABLE t(a, b); INSERT INTO t VALUES (1, 'x;'), (2, NULL);";
  assert.equal(
    await sql(`${table} SELECT 9; SELECT * FROM t; -- all`),
    '1 | x;\n2 | NULL',
  );
  assert.equal(await sql(`${table} SELECT 9; SELECT * FROM t WHERE a > 2`), '');
  await assert.rejects(sql('SELECT * FROM t'), /no such table/);
});
