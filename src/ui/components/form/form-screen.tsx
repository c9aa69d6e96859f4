import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Banner, Screen } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { InvalidFieldsContext } from './invalid-fields';

export type FormSubmission = {
  isSubmitting: boolean;
  /** The number of submissions that failed, in validation or in the write. */
  failureCount: number;
  /** The message of the last failed write. */
  submitError: string | null;
  submitForm: () => void;
};

type FormScreenProps = {
  title: string;
  subtitle?: string;
  form: FormSubmission;
  onBack: () => void;
  children: ReactNode;
};

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A page with Save in its header. A failed submission scrolls to the first error. */
export function FormScreen({ form, children, ...headerProps }: FormScreenProps): ReactElement {
  const { isSubmitting, failureCount, submitError, submitForm } = form;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const content = contentRef.current;
    if (failureCount === 0 || !content) return;
    void Promise.all([...invalidFields].map((view) => measureTop(view, content))).then((tops) => {
      const y = tops.length > 0 ? Math.max(0, Math.min(...tops) - spacing.xxl) : 0;
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }, [failureCount, invalidFields, isMotionReduced]);

  return (
    <Screen
      {...headerProps}
      scrollRef={scrollRef}
      headerAction={{ label: 'Save', loading: isSubmitting, onPress: submitForm }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {submitError ? <Banner tone="danger" title="Not saved" message={submitError} /> : null}
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
