import { Linking } from 'react-native';

import Card from '../common/Card';
import Screen from '../common/Screen';
import Text from '../common/Text';

const CREDITS = [
  {
    name: 'GeoNames',
    gives: 'Towns, their names, populations and time zones, adapted for search',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'Natural Earth',
    gives: 'The world map, and outlines of states, islands, ranges and lakes',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: '© OpenStreetMap contributors',
    gives: 'Coasts, lagoons and smaller lakes',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Unicode CLDR',
    gives: 'Country names',
    licence: 'Unicode licence',
    url: 'https://cldr.unicode.org',
  },
  {
    name: 'Inter and Kaushan Script',
    gives: 'Typefaces',
    licence: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
  { name: 'Ionicons', gives: 'Icons', licence: 'MIT', url: 'https://ionic.io/ionicons' },
];

export default function CreditsScreen() {
  return (
    <Screen title="Credits">
      {CREDITS.map(({ name, gives, licence, url }) => (
        <Card key={name} onPress={() => Linking.openURL(url)}>
          <Text variant="strong">{name}</Text>
          <Text>{gives}</Text>
          <Text variant="secondary">{licence}</Text>
        </Card>
      ))}
      <Text variant="secondary">
        The list of popular destinations is the project’s own, and model-written.
      </Text>
    </Screen>
  );
}
