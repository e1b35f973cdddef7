import Notice from '../common/Notice';

function locationMessage({ homeCity, wasRefused }) {
  const showing = homeCity ? `Showing ${homeCity.name}, your home city. ` : '';
  return wasRefused
    ? `${showing}Your location isn’t available. Allow it in your settings, or search for a place.`
    : `${showing}Enable location to see what’s near you.`;
}

/** The one thing that most needs saying over the map. `onRedraw` is set when none could be drawn. */
export default function MapNotice({ query, origin, onLocate, onRedraw }) {
  if (query.isError) {
    return (
      <Notice
        tone="error"
        message={query.error.message}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  if (onRedraw) {
    return (
      <Notice
        message="The map could not be drawn. Search for a place and open the list instead."
        actionLabel="Try again"
        onAction={onRedraw}
      />
    );
  }
  if (origin?.position !== null) return null;
  return <Notice message={locationMessage(origin)} actionLabel="Enable" onAction={onLocate} />;
}
