import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button by default, whose press feedback is clipped to the corners in `style`. */
export function Touchable({ children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
