import { useDatabase } from './store/use-database';
import { useServices } from './use-services';

/** A notification response can arrive after the app becomes active, and a reload discards it. */
const RELOAD_DELAY_MS = 750;

/** Returns a function that restarts the runtime after `RELOAD_DELAY_MS` and any pending commit. */
export function useRequestReload(): () => void {
  const { runtime } = useServices();
  const database = useDatabase();

  async function reloadWhenIdle(): Promise<void> {
    await database.waitUntilIdle();
    await runtime.reloadApp();
  }

  return () => void setTimeout(reloadWhenIdle, RELOAD_DELAY_MS);
}
