import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native';

const WindowSizeContext = createContext(Dimensions.get('window'));

export function WindowSizeProvider({ children }: PropsWithChildren): ReactElement {
  return <WindowSizeContext value={useWindowDimensions()}>{children}</WindowSizeContext>;
}

/** Like `useWindowDimensions`, without a state and a subscription in every row that calls it. */
export function useWindowSize(): ScaledSize {
  return useContext(WindowSizeContext);
}
