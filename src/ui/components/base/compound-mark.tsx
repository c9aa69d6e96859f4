import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Compound } from '@/models/protocol/compound';
import { Icon } from '@/ui/icons';
import { useTheme } from '@/ui/theme';

import { getMarkIconSize, getMarkStyle, type MarkSize } from './icon-mark';

type CompoundMarkProps = Pick<Compound, 'color' | 'route'> & { size?: MarkSize };

export function CompoundMark({ color, route, size = 'medium' }: CompoundMarkProps): ReactElement {
  const { strong, soft } = useTheme().compoundColors[color];
  return (
    <View style={getMarkStyle(size, soft)}>
      <Icon name={route} size={getMarkIconSize(size)} tint={strong} />
    </View>
  );
}
