/** Tracks promises that their creator does not await. */
export const createTaskSet = () => {
  const tasks = new Set();
  return {
    getSize: () => tasks.size,

    trackTask(task) {
      const removeTask = () => tasks.delete(task);
      tasks.add(task);
      task.then(removeTask, removeTask);
      return task;
    },

    async waitUntilEmpty() {
      while (tasks.size > 0) {
        await Promise.allSettled(tasks);
      }
    },
  };
};
