import {Path, type PathProps} from 'react-native-svg';

/** An unfilled path that mounts no native view while `d` is empty. */
export function OptionalPath(props: PathProps) {
  return props.d ? <Path fill="none" {...props} /> : null;
}
