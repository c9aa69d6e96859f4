import { QueryClientProvider } from '@tanstack/react-query';
import type { ContextType, PropsWithChildren, ReactNode } from 'react';

import { DatabaseContext } from '@/hooks/store/use-database';
import { DialogContext } from '@/hooks/use-dialog';
import { ServicesContext } from '@/hooks/use-services';
import { ToastContext } from '@/hooks/use-toast';
import { createQueryClient } from '@/providers/query-client';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/engine/database';

type HookDependencies = {
  database: Database;
  /** Only what the hook under test calls. */
  services: { [Name in keyof Services]?: Partial<Services[Name]> };
  dialog: ContextType<typeof DialogContext>;
  showToast: jest.Mock;
};

/** Returns a `wrapper` for `renderHook` with a new query client. It also mounts `sibling`. */
export function createHookWrapper(
  { database, services, dialog, showToast }: HookDependencies,
  sibling?: ReactNode,
) {
  const queryClient = createQueryClient();
  return function HookWrapper({ children }: PropsWithChildren) {
    return (
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={services as Services}>
          <DatabaseContext value={database}>
            <DialogContext value={dialog}>
              <ToastContext value={{ showToast, hideToast: jest.fn() }}>
                {sibling}
                {children}
              </ToastContext>
            </DialogContext>
          </DatabaseContext>
        </ServicesContext>
      </QueryClientProvider>
    );
  };
}
