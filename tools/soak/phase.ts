import type { Cluster } from '../cluster/cluster';
import type { CheckResults } from './invariants';
import type { Videos } from './videos';

export interface PhaseOptions {
  videos: Videos;
  setCount: number;
  workerCount: number;
}

/** A part of the soak. It gets a new cluster, starts the processes that it needs and prints its figures. */
export type Phase = (cluster: Cluster, options: PhaseOptions) => Promise<CheckResults>;
