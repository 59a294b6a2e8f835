import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { ROOT } from './steps.js';

const SCHEDULES = process.env.SCHEDULES ?? '10000';
const SHARES = Number(process.env.PROCESSES ?? availableParallelism());

async function passes(share) {
  const vitest = spawn('npx vitest run --project device schedules --reporter verbose', {
    shell: true,
    stdio: 'inherit',
    cwd: ROOT,
    env: { ...process.env, SCHEDULES, SHARE: `${share}/${SHARES}` },
  });
  const [status] = await once(vitest, 'exit');
  return status === 0;
}

const results = await Promise.all(Array.from({ length: SHARES }, (_, share) => passes(share)));
const passed = results.every(Boolean);
console.log(passed ? `All ${SCHEDULES} schedules passed.` : 'Some schedules failed: see above.');
process.exitCode = passed ? 0 : 1;
