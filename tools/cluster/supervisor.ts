import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import pRetry from 'p-retry';
import type { ProcessMessage } from './messages';
import { waitUntil } from './wait-until';

const MAX_START_RETRY_COUNT = 4;

export type ProcessRole = 'api' | 'worker';

export interface RunningApi {
  url: string;
  child: ChildProcess;
}

interface SupervisorEvents {
  'analysis-started': [sessionId: string, worker: ChildProcess];
  'analysis-ended': [sessionId: string, durationMs: number];
}

/** Starts API and worker processes and, like a service manager, replaces each one that dies. */
export class Supervisor extends EventEmitter<SupervisorEvents> {
  /** Each process leads its own group, which the FFmpeg processes that it starts inherit. */
  readonly processGroupIds: number[] = [];
  /** Exits other than a graceful stop or SIGKILL. */
  readonly unexpectedExits: string[] = [];
  readonly restartCounts: Record<ProcessRole, number> = { api: 0, worker: 0 };

  readonly #environment: NodeJS.ProcessEnv;
  readonly #logDescriptor: number;
  readonly #children = new Set<ChildProcess>();
  #apis: RunningApi[] = [];
  #selectionCount = 0;
  #isStopping = false;

  constructor(environment: NodeJS.ProcessEnv, logDescriptor: number) {
    super();
    this.setMaxListeners(Infinity);
    this.#environment = environment;
    this.#logDescriptor = logDescriptor;
  }

  /** Resolves when all `count` new processes are ready. */
  async startProcesses(role: ProcessRole, count: number): Promise<void> {
    await Promise.all(Array.from({ length: count }, () => this.#startProcess(role)));
  }

  /** Selects the running APIs in turn, as a load balancer would. */
  selectApi(): Promise<RunningApi> {
    return waitUntil('a running API', () => {
      const apis = this.#apis.filter((api) => !api.child.killed);
      return apis[this.#selectionCount++ % apis.length];
    });
  }

  async stop(): Promise<void> {
    this.#isStopping = true;
    const exits = [...this.#children].map((child) => once(child, 'exit'));
    for (const child of this.#children) child.kill('SIGTERM');
    await Promise.all(exits);
  }

  #startProcess(role: ProcessRole): Promise<void> {
    const child = fork(new URL(`./${role}-main.ts`, import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: this.#environment,
      stdio: ['ignore', this.#logDescriptor, this.#logDescriptor, 'ipc'],
      detached: true,
    });
    this.#children.add(child);
    if (child.pid) this.processGroupIds.push(child.pid);

    return new Promise((resolve, reject) => {
      child.once('exit', () => {
        this.#children.delete(child);
        this.#apis = this.#apis.filter((api) => api.child !== child);
        reject(new Error(`${role} process ${child.pid} exited during start-up`));
      });
      child.on('message', (message: ProcessMessage) => {
        if (message.type === 'analysis-started') this.emit(message.type, message.sessionId, child);
        if (message.type === 'analysis-ended') this.emit(message.type, message.sessionId, message.durationMs);
        if (message.type === 'ready') {
          if (message.url) this.#apis.push({ url: message.url, child });
          child.once('exit', () => this.#replaceProcess(role, child));
          resolve();
        }
      });
    });
  }

  #replaceProcess(role: ProcessRole, { pid, exitCode, signalCode }: ChildProcess): void {
    const isExpected = signalCode === 'SIGKILL' || (this.#isStopping && exitCode === 0);
    if (!isExpected)
      this.unexpectedExits.push(`${role} process ${pid} exited with ${signalCode ?? exitCode}`);
    if (this.#isStopping) return;

    this.restartCounts[role]++;
    // A process exits if its database connection is dropped while it starts.
    const retryOptions = { retries: MAX_START_RETRY_COUNT, factor: 1 };
    pRetry(() => (this.#isStopping ? undefined : this.#startProcess(role)), retryOptions).catch(
      (error: Error) => {
        if (!this.#isStopping) this.unexpectedExits.push(error.message);
      },
    );
  }
}
