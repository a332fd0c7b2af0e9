import { createCoalescedTask, createTaskQueue } from '../task-queue';

test('a task starts only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  const runTask = (name) =>
    enqueueTask(async () => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    });

  await Promise.all([runTask('a'), runTask('b')]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a rejected task does not block the next one', async () => {
  const enqueueTask = createTaskQueue();
  void enqueueTask(() => Promise.reject(new Error('First task failed')));

  await expect(enqueueTask(async () => 'result')).resolves.toBe('result');
});

test('requests made during a run share one further run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = createCoalescedTask(task);
  let laterRuns;
  task.mockImplementationOnce(async () => {
    laterRuns = Promise.all([requestRun(), requestRun()]);
  });

  await requestRun();
  await laterRuns;

  expect(task).toHaveBeenCalledTimes(2);
});
