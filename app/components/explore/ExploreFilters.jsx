import { useState } from 'react';

import TypeChips from '../activities/TypeChips';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Notice from '../common/Notice';
import PlaceSheet from '../common/PlaceSheet';

export default function ExploreFilters({ area, type, onType }) {
  const [searching, setSearching] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip label="Nearby" selected={area.mode === 'nearby'} onPress={area.chooseNearby} />
        <Chip label="Anywhere" selected={area.mode === 'anywhere'} onPress={area.chooseAnywhere} />
        <Chip
          icon="search"
          label={area.place?.name ?? 'Find a place'}
          selected={area.mode === 'place'}
          onPress={() => setSearching(true)}
        />
      </ChipRow>
      <TypeChips type={type} onType={onType} />
      {area.locationMissing && (
        <Notice
          tone="tip"
          message="Your location isn’t available. Allow it in your settings, or search for a place."
        />
      )}
      <PlaceSheet
        visible={searching}
        onClose={() => setSearching(false)}
        onChoose={area.choosePlace}
      />
    </>
  );
}
