import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
};

/** Anything that can be tapped. It is a button unless given another role, and dims under the finger. */
const Touchable = ({style, onPress, ...pressable}: Props) => (
  <Pressable
    role="button"
    {...pressable}
    onPress={() => onPress?.()}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});

export default Touchable;
