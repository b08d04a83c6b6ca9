/** The periodic background task. Android decides when it runs. */
export interface Scheduler {
  /** Must be called during start-up. The process stays alive until `task` resolves. */
  defineTask(task: () => Promise<void>): void;
  setRegistered(isRegistered: boolean): Promise<void>;
}
