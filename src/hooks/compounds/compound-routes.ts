import { router, type Href } from 'expo-router';

import { navigateBack } from '../navigation';

type CompoundSubpage = 'edit' | 'vial' | 'recount' | 'schedule' | 'history';

export const ADD_COMPOUND_ACTION = {
  label: 'Add compound',
  icon: 'add',
  onPress: () => router.push('/compound/new'),
} as const;

/** Ids are opaque strings, so they are passed as parameters for the router to encode. */
export function getCompoundRoute(
  id: string,
  subpage?: CompoundSubpage,
  params?: Record<string, string>,
): Href {
  return {
    pathname: subpage ? `/compound/[id]/${subpage}` : '/compound/[id]',
    params: { ...params, id },
  };
}

export function returnToCompound(compoundId: string): void {
  navigateBack(getCompoundRoute(compoundId));
}
