export { default } from './MaplibreMap';
