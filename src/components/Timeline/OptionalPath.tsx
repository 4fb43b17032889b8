import {Path, type PathProps} from 'react-native-svg';
import {useCueCheckpoint} from '@/hooks/useCueCheckpoint';

/** An unfilled path that mounts no native view while `d` is empty. */
export function OptionalPath(props: PathProps) {
  useCueCheckpoint();
  return props.d ? <Path fill="none" {...props} /> : null;
}
