import { definedTasks } from './expo-task-manager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registeredTask = {};

export async function registerTaskAsync(name, options) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  Object.assign(registeredTask, options, { run: definedTasks.get(name) });
}
