import assert from 'node:assert/strict';
import { test } from 'node:test';
import { causeOf } from './faults';
import { runJobs } from './pool';

test('a job that fails in its worker names the cause', async () => {
  const failure = await runJobs('build', [{ dir: 'no-such-course' }]).catch(
    causeOf,
  );

  assert.match(failure, /no-such-course/);
});
