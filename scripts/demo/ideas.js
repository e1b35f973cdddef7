// Sample data, model-written. `hour` is the local start and `hours` the length.
export const ideasFor = ({ spot, dish, outing }) => [
  {
    type: 'hangout',
    title: `Sunset at ${spot}`,
    description: 'Bring a drink and something to sit on. Most of us are coming alone.',
    hour: 17,
    hours: 3,
    capacity: 10,
  },
  {
    type: 'hangout',
    title: `Who’s up for ${dish}?`,
    description: 'A small table at a place the neighbours go to. Everyone pays their own way.',
    hour: 19,
    hours: 2,
    capacity: 4,
  },
  {
    type: 'trip',
    title: `Two days away: ${outing}`,
    description: 'Early start, one night in a guesthouse, back for dinner. We split the transport.',
    hour: 7,
    hours: 35,
    capacity: 6,
  },
  {
    type: 'event',
    title: `Photo walk from ${spot}`,
    description: 'About 5 km at an easy pace, with a coffee stop. A phone camera is plenty.',
    hour: 9,
    hours: 3,
    capacity: 12,
  },
  {
    type: 'event',
    title: `Cook-along: ${dish}`,
    description: 'We shop together, cook in a shared kitchen and split the cost of ingredients.',
    hour: 11,
    hours: 4,
    capacity: 8,
  },
];
