import {
  useDeferredValue,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHostContext, type SheetContent, type SheetHostApi } from './sheet-context';
import { SheetPanel } from './sheet-panel';

/** One opening of a Sheet. A panel is never reused, so no state carries over to the next. */
type Panel = {
  key: number;
  sheetId: string;
  status: 'open' | 'closing';
  content: SheetContent;
  onSwipeDismiss: () => void;
};

type PanelStack = { panels: Panel[]; nextKey: number };

function showPanel(stack: PanelStack, fields: Omit<Panel, 'key' | 'status'>): PanelStack {
  const { panels, nextKey } = stack;
  const openPanel = panels.find(
    ({ sheetId, status }) => sheetId === fields.sheetId && status === 'open',
  );
  if (!openPanel) {
    return {
      panels: [...panels, { ...fields, key: nextKey, status: 'open' }],
      nextKey: nextKey + 1,
    };
  }
  return {
    panels: panels.map((panel) => (panel === openPanel ? { ...panel, ...fields } : panel)),
    nextKey,
  };
}

function hidePanel({ panels, nextKey }: PanelStack, sheetId: string): PanelStack {
  return {
    panels: panels.map((panel) =>
      panel.sheetId === sheetId ? { ...panel, status: 'closing' } : panel,
    ),
    nextKey,
  };
}

/**
 * Draws every Sheet above `children`. While none is open, it mounts the next panel in advance with
 * the preloaded content, because mounting takes longer than a tap should.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [{ panels, nextKey }, setStack] = useState<PanelStack>({ panels: [], nextKey: 0 });
  const [preloadedContent, setPreloadedContent] = useState<SheetContent | null>(null);
  const preloadedKey = useDeferredValue(preloadedContent && panels.length === 0 ? nextKey : null);

  const api = useMemo<SheetHostApi>(
    () => ({
      showSheet: (sheetId, content, onSwipeDismiss) =>
        setStack((stack) => showPanel(stack, { sheetId, content, onSwipeDismiss })),
      hideSheet: (sheetId) => setStack((stack) => hidePanel(stack, sheetId)),
      preloadSheet: setPreloadedContent,
    }),
    [],
  );

  function removePanel(panel: Panel): void {
    setStack((stack) => ({
      ...stack,
      panels: stack.panels.filter(({ key }) => key !== panel.key),
    }));
    if (panel.status === 'open') panel.onSwipeDismiss();
  }

  const elements = panels.map((panel) => (
    <SheetPanel
      key={panel.key}
      status={panel.status}
      content={panel.content}
      onClosed={() => removePanel(panel)}
    />
  ));
  const preloadedElement = preloadedContent && preloadedKey === nextKey && (
    <SheetPanel key={nextKey} status="preloaded" content={preloadedContent} />
  );

  // In one array, the preloaded panel keeps its identity when it opens.
  return (
    <SheetHostContext value={api}>
      {/* Android has no `accessibilityViewIsModal` to keep TalkBack inside a sheet. */}
      <View
        collapsable={false}
        importantForAccessibility={panels.length > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      {[...elements, preloadedElement]}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
