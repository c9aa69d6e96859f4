import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Screen, type ButtonAction } from '@/ui/components/base';
import { Illustration, type IllustrationName } from '@/ui/illustrations';
import { spacing } from '@/ui/tokens';

type StepLayoutProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: ButtonAction;
  children: ReactNode;
};

export function StepLayout({
  illustration,
  title,
  message,
  action,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <Screen contentStyle={styles.content} footer={<Button size="large" {...action} />}>
      <Illustration name={illustration} width={260} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  texts: { gap: spacing.sm },
});
