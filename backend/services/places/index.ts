export { coverageOf, nearestPlace } from './coverage';
export { findPlace, placeOfZip } from './findPlace';
