import type {FastifyBaseLogger} from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Job,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import {sql} from 'kysely';
import type {Pool} from 'pg';
import {createPool} from '../database/database';
import type {Database} from '../database/database.types';

const CONCURRENCY = 2;
const RESTART_DELAY_MS = 2_000;
const DEFAULT_MAX_ATTEMPT_COUNT = 25;

/** Adds a job, atomically with the transaction if `database` is one. `payload` holds ids only, never personal data. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT,
): Promise<void> {
  await sql`SELECT 1 FROM graphile_worker.add_job(
    ${taskName}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttemptCount}
  )`.execute(database);
}

/** Runs queued jobs in this process. An area registers its tasks in its routes file. */
export class JobRunner {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly pool: Pool;
  private runner?: Promise<Runner>;
  private restartTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    databaseUrl: string,
    private readonly log: FastifyBaseLogger,
  ) {
    this.pool = createPool(databaseUrl, CONCURRENCY + 1);
  }

  /** A handler that throws is retried with exponential backoff. `cronPattern` also runs it periodically, in one process. */
  registerTask<Payload>(
    taskName: string,
    handler: (payload: Payload, job: Job) => Promise<void>,
    cronPattern?: string,
  ): void {
    this.taskList[taskName] = (payload, {job}) =>
      handler(payload as Payload, job);
    if (cronPattern) {
      this.cronItems.push({task: taskName, match: cronPattern});
    }
  }

  start(): void {
    this.runner = run({
      pgPool: this.pool,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => {
        this.log[level === 'error' ? 'error' : 'debug'](message);
      }),
    });
    // graphile-worker stops itself when a database outage outlasts its retries.
    this.runner
      .then(runner => runner.promise)
      .catch(error => this.log.error({err: error}, 'job runner stopped'))
      .finally(() => {
        if (!this.isStopped) {
          this.restartTimer = setTimeout(() => this.start(), RESTART_DELAY_MS);
        }
      });
  }

  /** Waits for running jobs. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    // This rejects only if the runner has already stopped, which start() has logged.
    await this.runner?.then(runner => runner.stop()).catch(() => {});
    // graphile-worker does not await a job's completion query, and end() abandons queued queries. This one queues behind them.
    await this.pool.query('SELECT 1').catch(() => {});
    await this.pool.end();
  }
}
