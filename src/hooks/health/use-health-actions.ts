import type { UseMutationResult } from '@tanstack/react-query';

import { formatDayValue, HEALTH_KIND_LABELS } from '@/models/health/format-health';
import type { HealthEntry } from '@/models/health/health-entry';
import {
  addHealthEntry,
  deleteHealthEntry,
  editHealthEntry,
  type NewHealthEntry,
} from '@/storage/health/health-repository';

import { useSettings } from '../use-settings';
import { useStoreMutation } from '../store/use-store-mutation';

export function useAddHealthEntry(
  errorDisplay: 'toast' | 'caller',
): UseMutationResult<HealthEntry, Error, NewHealthEntry> {
  const { units } = useSettings();
  return useStoreMutation(addHealthEntry, {
    errorDisplay,
    getSuccessMessage: ({ kind }, entry) =>
      `${HEALTH_KIND_LABELS[kind]} logged: ${formatDayValue(kind, [entry], units)}`,
  });
}

export function useEditHealthEntry(): UseMutationResult<void, Error, HealthEntry> {
  return useStoreMutation(editHealthEntry, {
    errorDisplay: 'caller',
    getSuccessMessage: ({ kind }) => `${HEALTH_KIND_LABELS[kind]} saved`,
  });
}

export function useDeleteHealthEntry(): UseMutationResult<void, Error, HealthEntry> {
  return useStoreMutation(deleteHealthEntry, {
    errorDisplay: 'caller',
    getSuccessMessage: ({ kind }) => `${HEALTH_KIND_LABELS[kind]} entry deleted`,
  });
}
