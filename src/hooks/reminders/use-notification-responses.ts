import { useEffect, useEffectEvent } from 'react';

import type { NotificationResponse } from '@/models/reminders/reminder';
import {
  consumeDeferredResponse,
  writeDeferredResponse,
} from '@/storage/reminders/deferred-response-repository';

import { readClock } from '../clock';
import { useRequestReload } from '../use-request-reload';
import { useServices } from '../use-services';

/**
 * Calls `onResponse` once per notification response. expo-notifications does not redeliver one
 * after a reload, so a response that follows a time zone change is stored for the next runtime.
 */
export function useNotificationResponses(
  onResponse: (response: NotificationResponse) => void,
): void {
  const { keyValueStore, notifications, runtime } = useServices();
  const requestReload = useEffectEvent(useRequestReload());
  const handleResponse = useEffectEvent(onResponse);

  useEffect(() => {
    async function deferResponse(response: NotificationResponse): Promise<void> {
      try {
        await writeDeferredResponse(keyValueStore, response, readClock().now);
        requestReload();
      } catch {
        handleResponse(response);
      }
    }

    consumeDeferredResponse(keyValueStore, readClock().now).then(
      (response) => response && handleResponse(response),
      (error: unknown) => console.warn('Failed to read the deferred notification response.', error),
    );
    return notifications.subscribeToResponses((response) => {
      if (runtime.hasTimeZoneChanged()) void deferResponse(response);
      else handleResponse(response);
    });
  }, [keyValueStore, notifications, runtime]);
}
