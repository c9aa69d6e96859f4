import { useLayoutEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

type ContentStore = {
  getContent: () => ReactElement;
  setContent: (content: ReactElement) => void;
  subscribe: (listener: () => void) => () => void;
};

function createContentStore(initialContent: ReactElement): ContentStore {
  const listeners = new Set<() => void>();
  let currentContent = initialContent;
  return {
    getContent: () => currentContent,
    setContent: (content) => {
      currentContent = content;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function StoredContent({ store }: { store: ContentStore }): ReactElement {
  return useSyncExternalStore(store.subscribe, store.getContent);
}

/**
 * Returns an element that renders the latest `content` before the next input event. The sheet's
 * portal forwards children in a passive effect, so fast typing would otherwise lose characters and
 * a press could call a stale handler. While `isActive` is false the last content is retained.
 */
export function usePortalContent(content: ReactElement, isActive: boolean): ReactElement {
  const [store] = useState(() => createContentStore(content));
  useLayoutEffect(() => {
    if (isActive) store.setContent(content);
  }, [store, content, isActive]);
  return <StoredContent store={store} />;
}
