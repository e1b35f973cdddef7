import { ACTIVITY_TYPES } from '../../../core/schemas/activity';
import { kindStyles } from '../../theme';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

export default function TypeChips({ type, onType }) {
  return (
    <ChipRow>
      <Chip label="All" selected={!type} onPress={() => onType(undefined)} />
      {ACTIVITY_TYPES.map((id) => (
        <Chip
          key={id}
          label={`${kindStyles[id].label}s`}
          selected={type === id}
          onPress={() => onType(id)}
        />
      ))}
    </ChipRow>
  );
}
