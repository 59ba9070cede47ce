import { Command, Option } from 'commander';
import type { CleanupStack } from '../../dev/server/cleanup-stack';
import { createCluster, LOG_DIRECTORY } from '../cluster/cluster';
import { parsePositiveInteger } from '../support/parse-option';
import { runWithCleanup } from '../support/run-with-cleanup';
import { runFairnessPhase } from './fairness-phase';
import { runFaultPhase } from './fault-phase';
import type { CheckResults } from './invariants';
import type { Phase } from './phase';
import { runThroughputPhase } from './throughput-phase';
import { loadVideos } from './videos';

const PHASES: Record<string, Phase> = {
  faults: runFaultPhase,
  fairness: runFairnessPhase,
  throughput: runThroughputPhase,
};
/** Small pools keep many processes within PostgreSQL's default of 100 connections. */
const PROCESS_ENVIRONMENT = { ANALYSIS_THREAD_COUNT: '1', DATABASE_POOL_SIZE: '3' };

interface SoakOptions {
  sets: number;
  workers: number;
  only?: string;
}

function printCheckResults(results: CheckResults): void {
  for (const [statement, violations] of Object.entries(results)) {
    console.log(`${violations.length === 0 ? 'pass' : 'FAIL'}  ${statement}`);
    for (const violation of violations) console.log(`        ${violation}`);
  }
}

async function runSoak(cleanup: CleanupStack, { sets, workers, only }: SoakOptions): Promise<number> {
  console.log(`Server logs: ${LOG_DIRECTORY}`);
  const videos = await loadVideos();
  let violationCount = 0;
  for (const [name, runPhase] of Object.entries(PHASES)) {
    if (only && only !== name) continue;

    console.log(`\nPhase: ${name}`);
    const cluster = await createCluster(cleanup, `soak-${name}`, PROCESS_ENVIRONMENT);
    const results = await runPhase(cluster, { videos, setCount: sets, workerCount: workers });
    await cleanup.dispose();
    printCheckResults(results);
    violationCount += Object.values(results).flat().length;
  }
  return violationCount === 0 ? 0 : 1;
}

await new Command('soak')
  .description('Run API and worker processes on loopback under injected faults, and audit what they stored.')
  .option('--sets <count>', 'sets in the fault phase; 20 include every fault', parsePositiveInteger, 200)
  .option('--workers <count>', 'worker processes in the fault phase', parsePositiveInteger, 3)
  .addOption(new Option('--only <phase>', 'run one phase').choices(Object.keys(PHASES)))
  .action((options: SoakOptions) => runWithCleanup((cleanup) => runSoak(cleanup, options)))
  .parseAsync();
