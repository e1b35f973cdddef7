import EmbeddedMap from './map/EmbeddedMap';
import { EMBED_PATH } from './map/bridge';

export const StandalonePage = window.location.pathname === EMBED_PATH ? EmbeddedMap : null;
