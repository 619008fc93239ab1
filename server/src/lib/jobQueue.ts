import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { object, string } from 'yup';
import type { ServerContext } from './context';
import type { Database } from './database';

/** Background work on one row. A job that throws is retried with backoff, so it is idempotent. */
export interface Job {
  name: string;
  /** The time from enqueueJob to the first attempt. Defaults to 0. */
  delaySeconds?: number;
  /** Jobs with the same queueName run one at a time, across all processes. */
  queueName?: string;
  run(context: ServerContext, recordId: string): Promise<void>;
}

/** Idempotent work that compares deadline columns with context.clock on every scheduled run. */
export interface PeriodicTask {
  name: string;
  run(context: ServerContext): Promise<void>;
}

const JOB_CONCURRENCY = 4;
const JOB_LOCK_TIMEOUT_SECONDS = 10 * 60;
const EVERY_MINUTE = '* * * * *';
const jobPayloadSchema = object({ recordId: string().required() });

/**
 * Pass the transaction that writes the row: the job then exists exactly when the row does.
 * A job with a higher priority number runs later.
 */
export async function enqueueJob(
  database: Database,
  job: Job,
  recordId: string,
  priority = 0
): Promise<void> {
  const payload = JSON.stringify({ recordId });
  await sql`
    SELECT 1 FROM graphile_worker.add_job(
      ${job.name},
      ${payload}::json,
      queue_name => ${job.queueName ?? null},
      run_at => now() + make_interval(secs => ${job.delaySeconds ?? 0}),
      priority => ${priority}
    )
  `.execute(database);
}

/** graphile-worker itself leaves the jobs of a killed process locked for 4 hours. */
export const RELEASE_STALE_JOB_LOCKS_TASK: PeriodicTask = {
  name: 'release_stale_job_locks',
  async run({ config, database }) {
    const timeoutSeconds = config.jobLockTimeoutSeconds ?? JOB_LOCK_TIMEOUT_SECONDS;
    // locked_at comes from the database's clock and not from context.clock.
    await sql`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs
        WHERE locked_at < now() - make_interval(secs => ${timeoutSeconds})
      ))
    `.execute(database);
  },
};

export function startJobRunner(
  context: ServerContext,
  pool: Pool,
  jobs: Job[],
  periodicTasks: PeriodicTask[]
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) =>
      job.run(context, jobPayloadSchema.validateSync(payload).recordId);
  }
  for (const task of periodicTasks) {
    taskList[task.name] = () => task.run(context);
  }

  // The next scheduled run replaces a retry, and jobKey keeps runs from accumulating.
  const cronItems = periodicTasks.map(({ name }) => ({
    task: name,
    match: context.config.periodicTaskSchedule ?? EVERY_MINUTE,
    options: { maxAttempts: 1, jobKey: name, backfillPeriod: 0 },
  }));

  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
