import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../theme';

export default function Icon({ name, size = 20, color = 'heading', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
