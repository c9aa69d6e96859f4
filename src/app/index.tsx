import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';
import { isFirstLaunchComplete } from '@/models/settings/settings';

export default function IndexRoute(): ReactElement {
  return <Redirect href={isFirstLaunchComplete(useSettings()) ? '/today' : '/welcome'} />;
}
