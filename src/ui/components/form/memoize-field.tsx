import { memo, type ReactElement } from 'react';

import { useLatestHandler } from './use-latest-handler';

/**
 * Like `memo`, but a new `onChange` does not rerender the field, so a keystroke renders only the
 * field that it changes. The field always calls the `onChange` of the latest commit.
 */
export function memoizeField<Props extends { onChange: (value: never) => void }>(
  FieldComponent: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const MemoizedField = memo(FieldComponent);

  return function StableField(props: Props): ReactElement {
    const handleChange = useLatestHandler(props.onChange);
    return <MemoizedField {...props} onChange={handleChange} />;
  };
}
