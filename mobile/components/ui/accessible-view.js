import { useContext } from 'react';
import { View } from 'react-native';

import { InsidePressableContext } from './pressable';

/**
 * One screen reader element or, inside a Pressable, part of the Pressable's announcement.
 * Android omits an `accessible` child from that announcement and focuses it separately.
 */
const AccessibleView = (viewProps) => {
  const isInsidePressable = useContext(InsidePressableContext);

  // View flattening would remove a view that is not `accessible`, along with its `aria-label`.
  return <View accessible={!isInsidePressable} collapsable={false} {...viewProps} />;
};

export default AccessibleView;
