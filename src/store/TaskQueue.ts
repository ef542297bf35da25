/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask, runTask);
    this.lastTask = task;
    return task;
  }
}
